import type { ReactElement } from "react";

import { Image, type ImageProps } from "expo-image";

const FILL_STYLE = { width: "100%", height: "100%" } as const;

interface ReceiptPictureProps extends Pick<ImageProps, "contentFit"> {
  uri: string;
  /** The accessible name. Without one, the image is decorative. */
  label?: string;
}

/** Fills its parent. It uses no disk cache, where a copy would outlive the user's access. */
export function ReceiptPicture({ uri, contentFit, label = "" }: ReceiptPictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      draggable={false}
      contentFit={contentFit}
      allowDownscaling={contentFit !== "contain"}
      accessible={label !== ""}
      accessibilityLabel={label}
      style={FILL_STYLE}
    />
  );
}
