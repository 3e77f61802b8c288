import { DRAFTS } from "./drafts";

type Kind = keyof typeof DRAFTS;

/** The admin calls, as a script would make them. */
export function editorScript(serverUrl: string, secret: string) {
  async function post(path: string, body = {}) {
    const reply = await fetch(`${serverUrl}/admin/${path}`, {
      method: "POST",
      headers: { authorization: `Bearer ${secret}`, "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(await reply.text());
    return reply.json();
  }
  return {
    create: (kind: Kind, fields = {}) => post(kind, { ...DRAFTS[kind], ...fields }),
    edit: (kind: Kind, record: { id: string }, changes: object) =>
      post(`${kind}/${record.id}`, { ...record, ...changes }),
    remove: (kind: Kind, id: string) => post(`${kind}/${id}/delete`),
    async list(kind: Kind) {
      const reply = await fetch(`${serverUrl}/${kind === "alerts" ? "alerts" : "content"}`);
      return (await reply.json())[kind];
    },
  };
}
