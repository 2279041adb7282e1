import { Fragment, type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { SearchBox } from "@/components/form/search-box";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/card";
import { Disclosure } from "@/components/ui/disclosure";
import { Section } from "@/components/ui/section";
import { createTextMatcher, normalizeText } from "@/domain/search-text";
import { TOKENS } from "@/styles/themes";

const TOPICS = [
  { topic: "payments", keys: ["pay", "mistake", "varyingBill", "card", "lending"] },
  { topic: "figures", keys: ["totalOwed", "leftAfterDues", "interest"] },
  { topic: "reminders", keys: ["missingAlert", "staleAlert"] },
  { topic: "sharing", keys: ["invite", "missingInvite"] },
  { topic: "data", keys: ["offline", "newPhone", "restore", "forgottenPin"] },
] as const;

const ANSWER_STYLE = { paddingBottom: TOKENS.spacing.sm };

export function HelpScreen(): ReactElement {
  const { t } = useTranslation("help", { keyPrefix: "faq" });
  const [query, setQuery] = useState("");
  const isMatch = createTextMatcher(query);
  const sections = TOPICS.map(({ topic, keys }) => ({
    topic,
    entries: keys
      .map((key) => ({ key, question: t(`${key}.question`), answer: t(`${key}.answer`) }))
      .filter(({ question, answer }) => isMatch(normalizeText(`${question} ${answer}`))),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <Screen title={t("title")}>
      <SearchBox label={t("search")} onQueryChange={setQuery} />
      {sections.map(({ topic, entries }) => (
        <Section key={topic} title={t(`topics.${topic}`)} gap="xs">
          {entries.map(({ key, question, answer }) => (
            <Fragment key={key}>
              <Disclosure label={question}>
                <AppText style={ANSWER_STYLE}>{answer}</AppText>
              </Disclosure>
              <Divider />
            </Fragment>
          ))}
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState title={t("noMatchTitle")} message={t("noMatchMessage")} />
      )}
    </Screen>
  );
}
