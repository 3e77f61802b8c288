export { PortSearch as default } from "@/home/components/PortSearch";
