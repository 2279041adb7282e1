import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { Receipt } from "@/domain/schemas/receipt";
import { useReceiptUri } from "@/features/receipts/hooks/use-receipt-uri";
import { openReceipt } from "@/features/receipts/lib/receipt-navigation";

import { ReceiptPicture } from "./receipt-picture";

export function ReceiptTile({ uri }: { uri: string | null | undefined }): ReactElement {
  return (
    <View style={styles.tile} testID="receipt-tile">
      {uri ? <ReceiptPicture uri={uri} /> : <Icon name="receipt-outline" color="muted" />}
    </View>
  );
}

/** A small image of the receipt, fetched on demand, that opens the viewer. */
export function ReceiptThumbnail({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation("receipts");
  const { data: uri } = useReceiptUri(receipt);
  return (
    <Touchable aria-label={t("view")} onPress={() => openReceipt(receipt)}>
      <ReceiptTile uri={uri} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: theme.radius.tile,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
