import { type ReactElement, useEffect, useState } from "react";

import { Linking, Platform, ScrollView } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { showToast } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
import { useSession } from "@/data/hooks/use-account";
import { toLocalDateTime } from "@/domain/calendar-date";
import { formatDateTime } from "@/lib/format-date";
import { logError } from "@/lib/log-error";
import { useServices } from "@/services/services-context";

import { APP_ENDPOINTS } from "../app-endpoints";
import { setBrowserPermissions } from "../browser/notifications/system-state";
import { fetchEmulatorEmails } from "../emulator-emails";
import { TEST_LOGINS, type TestLogin } from "../test-logins";

const POLL_INTERVAL_MS = 2_000;
const MAXIMUM_ROW_COUNT = 8;
const RESET_PASSWORD = TEST_LOGINS.owner.password;
const PERMISSION_PRESETS = {
  Granted: { status: "granted", allowsExactAlarms: true },
  "Not asked": { status: "undetermined" },
  Denied: { status: "denied" },
  "No exact alarms": { status: "granted", allowsExactAlarms: false },
} as const;

function usePolledList<Value>(loadValues: () => Promise<readonly Value[]>): readonly Value[] {
  const [values, setValues] = useState<readonly Value[]>([]);
  useEffect(() => {
    const refreshValues = (): void =>
      void loadValues().then(setValues, (error) => logError("Refreshing the dev panel", error));
    refreshValues();
    const timer = setInterval(refreshValues, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadValues]);
  return values;
}

const loadEmails: () => ReturnType<typeof fetchEmulatorEmails> = () =>
  fetchEmulatorEmails(APP_ENDPOINTS);

export function DevPanel({ onClose }: { onClose?: () => void }): ReactElement {
  const session = useSession();
  const emails = usePolledList(loadEmails);
  const alerts = usePolledList(useServices().notificationScheduler.listPending);

  const switchAccount = async ({ email, password }: TestLogin): Promise<void> => {
    onClose?.();
    await session.state.getState().account?.signOut();
    await session
      .signIn(email, password)
      .catch((error: Error) => showToast(error.message, { isError: true }));
  };

  return (
    <ScrollView>
      <Column gap="gutter" style={styles.content}>
        <Row justify="space-between">
          <AppText variant="heading">Dev panel</AppText>
          {onClose && <IconButton icon="close" label="Close the dev panel" onPress={onClose} />}
        </Row>
        <Section title="Test logins">
          {Object.values(TEST_LOGINS).map((login) => (
            <ListRow
              key={login.email}
              title={login.email}
              subtitle={login.description}
              hasChevron
              onPress={() => switchAccount(login)}
            />
          ))}
        </Section>
        <Section title={`Emails (${emails.length})`}>
          {emails
            .slice(-MAXIMUM_ROW_COUNT)
            .reverse()
            .map(({ email, requestType, oobLink }) => (
              <ListRow
                key={oobLink}
                title={email}
                subtitle={
                  requestType === "VERIFY_EMAIL"
                    ? "Verify the address"
                    : `Reset the password to ${RESET_PASSWORD}`
                }
                hasChevron
                onPress={() =>
                  Linking.openURL(oobLink.replace("NEW_PASSWORD_HERE", RESET_PASSWORD))
                }
              />
            ))}
        </Section>
        <Section
          title={`Pending alerts (${alerts.length})`}
          action={{ label: "Run background task", onPress: () => session.runBackgroundTask() }}
        >
          {[...alerts]
            .sort((left, right) => left.fireAt - right.fireAt)
            .slice(0, MAXIMUM_ROW_COUNT)
            .map(({ id, title, body, fireAt }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={body}
                detail={formatDateTime(toLocalDateTime(fireAt))}
              />
            ))}
        </Section>
        {Platform.OS === "web" && (
          <Section title="Set the notification permission">
            <Row isWrapping>
              {Object.entries(PERMISSION_PRESETS).map(([label, permissions]) => (
                <Pill
                  key={label}
                  label={label}
                  onPress={() => setBrowserPermissions(permissions)}
                />
              ))}
            </Row>
          </Section>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({ content: { padding: theme.spacing.gutter } }));
