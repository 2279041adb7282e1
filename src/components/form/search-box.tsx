import { type ReactElement, memo, useEffect, useState } from "react";

import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useValueAfterPaint } from "@/lib/use-value-after-paint";

import { TextBox, type TextBoxProps } from "./text-box";

interface SearchBoxProps extends Pick<TextBoxProps, "label" | "autoFocus"> {
  /** Must be stable. It is called once the text is painted, so typing does not wait for the results. */
  onQueryChange: (query: string) => void;
}

export const SearchBox = memo(function SearchBox({
  onQueryChange,
  ...props
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { label } = props;
  const [text, setText] = useState("");
  const query = useValueAfterPaint(text);
  useEffect(() => onQueryChange(query), [onQueryChange, query]);
  const clearButton = text !== "" && (
    <IconButton icon="close" label={t("actions.clear", { label })} onPress={() => setText("")} />
  );
  return (
    <TextBox
      {...props}
      value={text}
      onChangeText={setText}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="search-outline" color="muted" size={18} />}
      suffix={clearButton}
    />
  );
});
