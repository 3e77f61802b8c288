import type { ReactNode } from "react";
import { useRows } from "@/platform/repository/hooks";
import { pointTable } from "@/points/points";
import { Search } from "@/search/components/Search";

export default function SearchRoute(): ReactNode {
  return <Search points={useRows(pointTable).data} />;
}
