import type { Translation } from "@/locales/types";

export const earn: Translation<"earn"> = {
  deletion: {
    forfeited: "Mawawala ang {{amount}} na kita mo sa referral na hindi pa naipapadala.",
    unknownAmount: "Mawawala ang anumang kita mo sa referral na hindi pa naipapadala.",
    payoutOpen:
      "Pinoproseso pa ang {{amount}} na payout mo. Mabubura mo ang account kapag tapos na ito.",
  },
};
