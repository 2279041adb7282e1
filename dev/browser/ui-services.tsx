import type { CSSProperties, ReactElement } from "react";

import { View } from "react-native";

import { showToast } from "@/components/feedback/overlays";
import { LIMITS } from "@/domain/limits";
import type { DateTimeInputProps } from "@/services/ui/date-time-input";
import { type UiServices, createUiServices } from "@/services/ui/ui-services";

const INPUT_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

/** The browser's own picker, as a transparent input over the field's body. */
function BrowserDateTimeInput({
  mode,
  label,
  value,
  maximumDate = LIMITS.lastDate,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        {...(mode === "date" && { min: LIMITS.firstDate, max: maximumDate })}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={INPUT_STYLE}
      />
    </View>
  );
}

export function createBrowserUiServices(): UiServices {
  const { copyText } = createUiServices();
  return {
    DateTimeInput: BrowserDateTimeInput,
    copyText,
    async playHaptic(kind) {
      window.dispatchEvent(new CustomEvent("siloy:haptic", { detail: kind }));
    },
    async shareText(text) {
      await copyText(text);
      showToast("Copied. On a phone, this opens the share sheet.");
    },
    openSystemSettings: async () => showToast("On a phone, this opens the system settings."),
  };
}
