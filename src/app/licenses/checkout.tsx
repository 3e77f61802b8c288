export { Checkout as default } from "@/licenses/components/Checkout";
