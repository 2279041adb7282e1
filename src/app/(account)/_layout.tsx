export { AccountLayout as default } from "@/root/account-layout";

export const unstable_settings = { anchor: "(tabs)" };
