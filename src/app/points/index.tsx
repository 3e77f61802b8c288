export { PointList as default } from "@/points/components/PointList";
