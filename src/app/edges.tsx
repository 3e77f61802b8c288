export { EdgesSheet as default } from "@/edges/components/EdgesSheet";
