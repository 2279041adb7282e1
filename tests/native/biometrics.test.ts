import { SecurityLevel } from "expo-local-authentication";

import { createSecurityServices } from "@/services/security/security-services";

import { biometricsModule } from "./support/device-state";

const PROMPT = { promptMessage: "Unlock Siloy", cancelLabel: "Use PIN" };
const { biometrics } = createSecurityServices();

it.each([
  ["NONE", false],
  ["SECRET", false],
  ["BIOMETRIC_WEAK", false],
  ["BIOMETRIC_STRONG", true],
])("reports the level %s as enrolled: %s", async (level, isEnrolled) => {
  biometricsModule.getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[level]);
  expect(await biometrics.isEnrolled()).toBe(isEnrolled);
});

it.each([{ success: true }, { success: false, error: "user_cancel" }])(
  "prompts without the passcode fallback, and reports %j",
  async (result) => {
    biometricsModule.authenticateAsync.mockResolvedValueOnce(result);
    expect(await biometrics.authenticateUser(PROMPT)).toBe(result.success);
    expect(biometricsModule.authenticateAsync).toHaveBeenLastCalledWith({
      ...PROMPT,
      disableDeviceFallback: true,
      fallbackLabel: "",
      biometricsSecurityLevel: "strong",
    });
  },
);
