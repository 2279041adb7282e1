import type { Translation } from "@/locales/types";

export const auth: Translation<"auth"> = {
  fields: {
    name: "Pangalan mo",
    email: "Email",
    password: "Password",
    passwordHint: "Hindi bababa sa {{minimum}} character.",
    referralCode: "Referral code",
    referralCodeHint: "Opsyonal. Ngayon lang puwedeng ilagay ang code ng kaibigan mo.",
  },
  signIn: {
    title: "Mag-sign in",
    heading: "Tuloy ka sa Siloy",
    message: "Lahat ng utang at bayarin sa iisang lugar, may paalala hanggang mabayaran.",
    submit: "Mag-sign in",
    forgotPassword: "Nakalimutan ang password?",
    createAccount: "Gumawa ng account",
  },
  signUp: { title: "Gumawa ng account", submit: "Mag-sign up", signIn: "May account na ako" },
  reset: {
    title: "I-reset ang password",
    message: "Ilagay ang email mo at padadalhan ka namin ng link para makapili ng bagong password.",
    submit: "Ipadala ang link",
    sent: "Kung may account ang {{email}}, parating na ang link. Tingnan ang inbox at spam mo.",
  },
  errors: {
    passwordTooShort: "Gumamit ng hindi bababa sa {{minimum}} character.",
    invalid_credentials: "Hindi magkatugma ang email at password. Paki-check at subukan ulit.",
    invalid_email: "Maglagay ng email, gaya ng pangalan@example.com.",
    email_in_use: "May account na ang email na iyan. Mag-sign in na lang.",
    too_many_requests: "Masyadong maraming subok. Maghintay ng ilang minuto, saka ulitin.",
    session_expired: "Mag-sign in ulit para makapagpatuloy.",
    offline: "Hindi makakonekta sa Siloy. Tingnan ang koneksyon mo at subukan ulit.",
    unknown: "Hindi ito gumana. Pakisubukan ulit.",
  },
};
