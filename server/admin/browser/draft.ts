import { byId, WORDS } from "./page";

// What is typed is kept in the tab's session storage, under the form's address, until it is
// published or discarded. So it outlives Back, a reload and a server that is down.

const PREFIX = "draft:";

function typedIn(form: HTMLFormElement, submitter?: HTMLElement | null): URLSearchParams {
  const typed = new URLSearchParams();
  new FormData(form, submitter).forEach((value, name) => typed.append(name, String(value)));
  return typed;
}

function fill(form: HTMLFormElement, draft: URLSearchParams): void {
  for (const control of form.querySelectorAll<HTMLInputElement>(
    "[name]:not([name=formToken], button)",
  )) {
    const values = draft.getAll(control.name);
    const place = [...document.getElementsByName(control.name)].indexOf(control);
    if (control.type === "checkbox") control.checked = values.includes(control.value);
    else control.value = values[place] ?? "";
  }
}

/** Why the post failed, in the server's own words if it gave any. */
async function failureOf(reply: Response | null): Promise<string> {
  const page = new DOMParser().parseFromString((await reply?.text()) ?? "", "text/html");
  return page.getElementById("problem")?.textContent || WORDS.unreachable;
}

/** Leaves the page only once the server has answered. Posting a form twice changes nothing more. */
function postBeforeLeaving(form: HTMLFormElement): void {
  let isAnswered = false;
  form.addEventListener("submit", async (event) => {
    if (isAnswered) return;
    event.preventDefault();
    const body = typedIn(form, event.submitter);
    const reply = await fetch(form.action, { method: "POST", body }).catch(() => null);
    if (reply?.redirected) return location.assign(reply.url);
    if (!reply || reply.status >= 500 || reply.status === 413) {
      byId("problem").textContent = await failureOf(reply);
      byId("problem").hidden = false;
      return scrollTo(0, 0);
    }
    isAnswered = true;
    form.requestSubmit(event.submitter);
    isAnswered = false;
  });
}

export function keepDraft(form: HTMLFormElement): void {
  const key = PREFIX + new URL(form.action).pathname;
  const kept = sessionStorage.getItem(key);
  if ("posted" in form.dataset) {
    // Back and reload then fetch the form, where they would ask to post it again.
    history.replaceState(null, "", form.action);
  } else if (kept) {
    fill(form, new URLSearchParams(kept));
    byId("draft").hidden = false;
  }

  form.addEventListener("input", () => sessionStorage.setItem(key, String(typedIn(form))));
  for (const link of document.querySelectorAll("[data-discards]")) {
    link.addEventListener("click", (event) => {
      if (sessionStorage.getItem(key) && !confirm(WORDS.discardQuestion)) event.preventDefault();
      else sessionStorage.removeItem(key);
    });
  }
  postBeforeLeaving(form);
}

/** The list that follows a save names the form that was saved. */
export function forgetDraftOf(requestKey: string | null): void {
  for (const [key, kept] of Object.entries(sessionStorage)) {
    if (key.startsWith(PREFIX) && new URLSearchParams(kept).get("requestKey") === requestKey) {
      sessionStorage.removeItem(key);
    }
  }
}
