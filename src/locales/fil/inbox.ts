import type { Translation } from "@/locales/types";

export const inbox: Translation<"inbox"> = {
  title: "Inbox",
  bellUnread: "Inbox, {{unreadCount}} ang hindi pa nababasa",
  unreadCount: "{{unreadCount}} ang bago",
  unread: "Bago",
  settled: "Naasikaso na",
  markAllRead: "Markahang nabasa lahat",
  invites: "Mga invite",
  emptyTitle: "Walang bago sa ngayon",
  emptyMessage: "Dito lalabas ang mga paalala at balita tungkol sa mga naka-share na bayarin.",
  unknownName: "Isang utang o bayarin",
  unknownActor: "ka-share",
  payment_recorded: "Nagtala ng bayad si {{actorName}}",
  invite_received: "May gustong i-share sa iyo si {{actorName}}",
  invite_accepted: "Tinanggap ni {{actorName}} ang invite mo",
  share_ended: {
    revoked: "Hindi na ito naka-share sa iyo.",
    deleted: "Nabura na ito, kaya hindi na naka-share sa iyo.",
    left: "Umalis na si {{actorName}} at hindi na niya ito nakikita.",
    restored:
      "Nag-restore ng backup ang may-ari. Hindi na naka-share sa iyo ito at ang iba pang naalis.",
  },
  commission_approved: {
    title: "Aprubado ang komisyon",
    body: "Makikita mo ito sa kita mo.",
  },
  commission_voided: {
    title: "Na-cancel ang komisyon",
    body: "Hindi na ito pasok sa mga tuntunin ng programa.",
  },
  referral_ineligible: {
    title: "May referral na hindi pumasa",
    body: "Wala itong komisyon. Tingnan ang mga tuntunin ng programa.",
  },
  payout_processing: {
    title: "Pinoproseso ang payout",
    body: "Sasabihan ka namin kapag naipadala na.",
  },
  payout_sent: {
    title: "Naipadala na ang payout",
    body: "Tingnan ang account na ibinigay mo.",
  },
  payout_rejected: {
    title: "Hindi naipadala ang payout",
    body: "Naibalik na ang halaga sa available balance mo.",
  },
  change_refused: {
    titles: {
      users: "Hindi na-save ang settings mo",
      obligations: "May pagbabagong hindi na-save",
      payments: "May bayad na hindi na-save",
      receipts: "May resibong hindi na-save",
      reminders: "May paalalang hindi na-save",
      budgetEntries: "May entry sa budget na hindi na-save",
    },
    body: "Hindi ito ma-sync, kaya binawi ito sa phone na ito.",
    accessEnded: "Baka nagbago ang access mo, kaya binawi ito. Pakisabihan ang may-ari.",
  },
  edit_superseded: {
    title: "Napalitan ng mas bago ang edit mo",
    body: "Binago rin ito sa ibang device, at iyon ang nanatili.",
  },
  storage_damaged: {
    title: "Pakitingnan ang mga huli mong itinala",
    body: "May data sa phone na ito na hindi mabasa. Baka nawala ang mga pagbabagong hindi pa na-sync.",
  },
};
