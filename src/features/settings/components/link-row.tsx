import type { ReactElement } from "react";

import { type Href, router } from "expo-router";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";

interface LinkRowProps extends Pick<ListRowProps, "icon" | "tone" | "title" | "subtitle"> {
  href: Href;
}

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return <ListRow {...rowProps} hasChevron onPress={() => router.navigate(href)} />;
}
