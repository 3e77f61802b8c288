export { LayerPicker as default } from "@/layers/components/LayerPicker";
