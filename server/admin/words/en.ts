import { enGB } from "date-fns/locale/en-GB";
import { ALERT_TYPE_NAMES, COUNTRY_NAMES } from "@/ocean/api/names";
import type { ContentLanguage } from "@/ocean/api/records";
import { ENGLISH_FORMS } from "./enForms";

export const ENGLISH = {
  ...ENGLISH_FORMS,
  language: "en" as ContentLanguage,
  otherLanguage: "es",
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
  alsoTranslated: "This is published in two languages. When you change a text, change both.",
  toTranslation: "Go to the translation",
  save: "Save",
  cancel: "Cancel",
  delete: "Delete",
  deleteLead: "It leaves each phone at its next sync. This cannot be undone.",
  previous: "Previous",
  next: "Next",
  unconfirmed: "Not yet confirmed",
  ended: "Ended",
  nowPublished: "Now published:",
  review: {
    start: "Review and send",
    title: "Send this alert?",
    lead: "It goes to every phone. You can edit or delete it later, but not take back the notification.",
    send: "Send alert",
    revise: "Keep editing",
    noEnd: "Until you delete it",
    noArea: "None",
    circle: (km: number, north: string, west: string): string =>
      `${km} km around ${north}°N, ${west}°W`,
    outline: (north: string, west: string): string => `An outline within ${north}°N, ${west}°W`,
  },
  done: { sent: "Alert sent.", saved: "Saved.", deleted: "Deleted." },
  warnings: {
    invalid: "Nothing was saved. Correct the marked fields.",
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
    tooLarge: "The form is over 1 MB. Go back and shorten it.",
    folderGone:
      "The server's data folder is gone, so nothing was saved. Ask whoever runs the server to restart it.",
    diskFull: "The server's disk is full, so nothing was saved. Tell whoever runs the server.",
    readOnly:
      "The server cannot write to its disk, so nothing was saved. Tell whoever runs the server.",
    failed: "The server could not do that, and nothing was changed.",
  },
};

export type Words = typeof ENGLISH;
