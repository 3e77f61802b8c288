import { editArea, showArea } from "./area";
import { forgetDraftOf, keepDraft } from "./draft";
import { byId, onUpload, setFields } from "./page";

function editPhoto(): void {
  const address = byId("imageUrl");
  function show(): void {
    // The page may load pictures from this server only.
    const isUploaded = address.value.startsWith("/content/photos/");
    byId("photo-shown").hidden = !isUploaded;
    if (isUploaded) byId<HTMLImageElement>("photo").src = address.value;
  }
  onUpload<{ imageUrl: string }>(byId("photo-file"), "/admin/uploads/photo", setFields);
  byId("photo-remove").addEventListener("click", () => setFields({ imageUrl: "" }));
  byId("record").addEventListener("input", show);
  show();
}

function swapLanguages(): void {
  for (const spanish of document.querySelectorAll<HTMLInputElement>("[name^='es.']")) {
    const english = byId(spanish.name.replace("es.", "en."));
    setFields({ [spanish.name]: english.value, [english.name]: spanish.value });
  }
}

forgetDraftOf(new URLSearchParams(location.search).get("requestKey"));
if (byId("record")) keepDraft(byId<HTMLFormElement>("record"));
if (byId("photo-file")) editPhoto();
if (byId("area-file")) editArea();
else if (byId("map")) showArea(byId("map").dataset.area!);
byId("swap-languages")?.addEventListener("click", swapLanguages);
