import { enGB } from "date-fns/locale/en-GB";
import { ALERT_TYPE_NAMES, COUNTRY_NAMES } from "@/ocean/api/names";
import type { ContentLanguage } from "@/ocean/api/records";
import { ENGLISH_FORMS } from "./enForms";

export const ENGLISH = {
  ...ENGLISH_FORMS,
  language: "en" as ContentLanguage,
  otherLanguage: "es" as ContentLanguage,
  otherLanguageName: "Español",
  dateLocale: enGB,
  alertTypes: ALERT_TYPE_NAMES.en,
  countries: COUNTRY_NAMES.en,
  site: "Editor",
  signIn: "Sign in",
  signInLead: "Publish alerts, regulations and species to every phone.",
  signOut: "Sign out",
  secret: "Editor's secret",
  secretHint: "Whoever runs this server has it.",
  kinds: {
    status: { list: "Status" },
    alerts: {
      list: "Alerts",
      add: "New alert",
      edit: "Edit alert",
      remove: "Delete this alert?",
      empty: "No alerts yet. A new one goes out to phones once you confirm it.",
    },
    regulations: {
      list: "Regulations",
      add: "New regulation",
      edit: "Edit regulation",
      remove: "Delete this regulation?",
      empty: "No regulations yet. Add the first one.",
    },
    species: {
      list: "Species",
      add: "New species",
      edit: "Edit species",
      remove: "Delete this species?",
      empty: "No species yet. Add the first one.",
    },
  },
  bothLanguages: "Write in one language or in both. Where one is blank, phones show the other.",
  swapLanguages: "Texts under the wrong language? Swap them",
  back: "Back",
  cancel: "Cancel",
  delete: "Delete",
  deleteLead: "It leaves each phone at its next sync. You can restore it from Deleted.",
  previous: "Previous",
  next: "Next",
  unconfirmed: "Not yet confirmed",
  ended: "Ended",
  nowPublished: "Now published:",
  history: {
    versions: "Earlier versions",
    versionsLead: "Each shows what it said where it differs from what is published now.",
    same: "The same as now.",
    useVersion: "Go back to this version",
    deleted: "Deleted",
    noneDeleted: "Nothing here has been deleted.",
    restore: "Restore",
    undo: "Undo",
    restoringNotifies: "A restored alert that has not ended notifies phones again.",
  },
  review: {
    start: "Review and save",
    title: "Publish this?",
    lead: "Phones get it at their next sync.",
    send: "Publish",
    newAlert: {
      start: "Review and send",
      title: "Send this alert?",
      lead: "It goes to every phone. You can edit or delete it later, but not take back the notification.",
      send: "Send alert",
    },
    stopped: "This cannot be published yet",
    noSea: "This area has no sea in it. Check where it lies.",
    endPassed: "Its end has already passed. Check the date.",
    endsNow: "The new end has already passed, so phones will show this as ended.",
    endNow: "Yes, end it",
    notifyAgain: "Notify every phone again",
    goesLive: "This makes the alert live for the first time, so it notifies every phone.",
    leftBehind: (label: string, changed: string, left: string): string =>
      `You changed “${label}” in ${changed}, but not in ${left}.`,
    stillRight: (left: string): string => `The ${left} is still right`,
    phoneIn: (language: string): string => `On a phone in ${language}`,
    borrows: (language: string): string => `What you left blank shows in ${language}.`,
    revise: "Keep editing",
    noEnd: "Until you delete it",
    noArea: "No area",
    circle: (km: number, north: string, west: string): string =>
      `${km} km around ${north}°N, ${west}°W`,
    outline: (km2: string, north: string, west: string): string =>
      `An outline of ${km2} km² within ${north}°N, ${west}°W`,
  },
  done: { sent: "Alert sent.", saved: "Saved.", deleted: "Deleted.", restored: "Restored." },
  warnings: {
    invalid: "Nothing was saved. Correct the marked fields.",
    unanswered: "Nothing was saved. Answer each question first.",
    editedMeanwhile:
      "Someone else changed this while you were editing, so nothing was saved. Their version is shown under each field that differs. Save again to replace it.",
    deletedMeanwhile:
      "Someone else deleted this while you were editing. Your text is kept here, and you can publish it as new.",
    changedBeforeDelete:
      "Someone else has just changed this, so it was not deleted. Check it first.",
  },
  refusals: {
    title: "That did not work",
    back: "Back to the lists",
    wrongSecret: "That is not the editor's secret.",
    signedOut: "You are signed out, so nothing was saved. Sign in and try again.",
    signInToSave: "Your session ended. Sign in here to go on with what you typed.",
    tooManyGuesses: "Too many wrong secrets. Wait five minutes and try again.",
    foreignForm: "This form did not come from your current session, so nothing was changed.",
    missing: "This no longer exists. Someone may have deleted it.",
    tooLarge: "The form is over 1 MB. Upload a large area as a file, instead of pasting it.",
    folderGone:
      "The server's data folder is gone, so nothing was saved. Ask whoever runs the server to restart it.",
    diskFull: "The server's disk is full, so nothing was saved. Tell whoever runs the server.",
    readOnly:
      "The server cannot write to its disk, so nothing was saved. Tell whoever runs the server.",
    failed: "The server could not do that, and nothing was changed.",
  },
};

export type Words = typeof ENGLISH;
