export { Guide as default } from "@/edges/components/Guide";
