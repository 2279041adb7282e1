import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Row } from "./stack";

/** Links to Terms and Privacy, which open whether or not the user is signed in. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation("help");
  return (
    <Row justify="center" gap="gutter" isWrapping>
      {(["terms", "privacy"] as const).map((route) => (
        <Button
          key={route}
          variant="link"
          label={t(`${route}.title`)}
          onPress={() => router.navigate(`/${route}`)}
        />
      ))}
    </Row>
  );
}
