import type { ReactElement, ReactNode } from "react";

import { useUnistyles } from "react-native-unistyles";

import { Column, Row } from "@/components/ui/stack";
import { isTextOversized } from "@/styles/text-scale";

import { Bird } from "./bird";
import type { BirdPose } from "./poses";

const STACKED_BIRD_SIZE = 48;

interface BirdHeaderProps {
  pose: BirdPose;
  birdSize?: number;
  children: ReactNode;
}

/** A card's leading text with the bird beside it, or above it when the text needs the width. */
export function BirdHeader({ pose, birdSize = 76, children }: BirdHeaderProps): ReactElement {
  const { screen, fontScale } = useUnistyles().rt;
  if (isTextOversized(screen.width, fontScale))
    return (
      <Column>
        <Bird pose={pose} size={STACKED_BIRD_SIZE} />
        <Column gap="xs">{children}</Column>
      </Column>
    );
  return (
    <Row>
      <Column gap="xs" isFlexible>
        {children}
      </Column>
      <Bird pose={pose} size={birdSize} />
    </Row>
  );
}
