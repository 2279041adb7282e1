import type { Translation } from "@/locales/types";

export const sharing: Translation<"sharing"> = {
  roles: { viewer: "Tagatingin", payer: "Tagabayad" },
  abilities: {
    owner: "May-ari",
    viewer: "Puwedeng tumingin lang",
    payer: "Puwedeng magtala ng bayad",
  },
  statuses: {
    pending: "Naghihintay",
    accepted: "Tinanggap",
    declined: "Tinanggihan",
    revoked: "Inalis",
  },
  section: {
    title: "Mga ka-share",
    invite: "Mag-invite",
    emptyTitle: "Ikaw lang ang nakakakita nito",
    emptyMessage: "I-invite ang pamilya para hindi madoble ang bayad",
    you: "Ikaw",
    unnamed: "Kasama sa bahay",
  },
  share: {
    title: "I-share",
    email: "Email niya",
    emailPlaceholder: "pangalan@example.com",
    suggestions: "Mga na-invite mo na dati",
    role: "I-invite bilang",
    roleHints: {
      viewer: "Makikita niya ang balanse, notes, history at resibo, pero wala siyang mababago.",
      payer:
        "Makikita niya ang balanse, notes, history at resibo, at puwede siyang magtala ng bayad.",
    },
    others: "I-share din ang ibang utang at bayarin",
    selected: "{{selectedCount}} ang napili",
    search: "Maghanap ng pangalan",
    noMatches: "Walang may ganyang pangalan.",
    selectAll: "Piliin lahat",
    selectNone: "Alisin lahat",
    preview: "Makikita niya ito sa Mga invite sa Siloy, kahit mamaya pa siya mag-sign up.",
    previewMany: "Isang invite para sa {{name}} at {{otherCount}} pa.",
    submit: "Ipadala ang invite",
    invited: "Na-invite na si {{email}}",
  },
  menu: {
    message: "I-message siya",
    messageHint: "Hindi nag-e-email ng invite ang Siloy, kaya sabihan mo siya",
    messageText:
      "Na-share ko sa iyo ang {{name}} sa Siloy. Mag-sign in o mag-sign up gamit ang {{email}}, tapos buksan ang Bayarin > Naka-share > Mga invite.",
    changeRole: { viewer: "Gawing tagatingin", payer: "Gawing tagabayad" },
    roleChanged: {
      viewer: "Puwede na lang tumingin si {{person}}",
      payer: "Puwede nang magtala ng bayad si {{person}}",
    },
    removeMember: "Alisin ang access",
    removeInvite: "Alisin ang invite",
  },
  remove: {
    title: "Alisin si {{person}}?",
    message:
      "Mawawala ang {{name}} sa phone niya. Mananatili sa history ang mga bayad na itinala niya.",
    confirm: "Alisin",
    done: "Inalis na si {{person}}",
  },
  leave: {
    action: "Umalis",
    title: "Umalis sa {{name}}?",
    message:
      "Hindi mo na ito makikita at titigil ang mga paalala nito. Mananatili sa history ang mga bayad na itinala mo.",
    done: "Umalis ka na sa {{name}}",
  },
  tab: {
    total: "Babayaran sa mga naka-share",
    totalHint: "Hindi kasama sa sarili mong kabuuang utang",
    pending: "{{inviteCount}} naghihintay",
  },
  invites: {
    title: "Mga invite",
    several: "{{itemCount}} utang at bayarin",
    from: {
      viewer: "In-invite ka ni {{person}} na tumingin",
      payer: "In-invite ka ni {{person}} na tumingin at magtala ng bayad",
    },
    choose: "Piliin kung alin ang sasagutin",
    accept: "Tanggapin",
    accepted: "Naidagdag sa mga naka-share sa iyo",
    decline: "Tanggihan",
    declineTitle: "Tanggihan ang invite na ito?",
    declineMessage: "Makikita ni {{person}} na tumanggi ka, at puwede ka niyang i-invite ulit.",
    declined: "Tinanggihan ang invite",
    emptyTitle: "Walang naghihintay na invite",
    emptyMessage: "Kapag may nag-share ng utang o bayarin sa {{email}}, lalabas ito rito.",
    openShared: "Tingnan ang naka-share sa akin",
    retry: "Subukan ulit",
  },
  verification: {
    title: "I-verify ang email mo para makita ang mga invite",
    message:
      "Buksan ang link na ipinadala namin sa {{email}}, at tingnan din ang spam. Para hindi makita ng basta gumamit ng email mo ang mga bayarin ng pamilya ninyo.",
    check: "Na-verify ko na ang email ko",
    resend: "Ipadala ulit ang link",
    resent: "Naipadala ang link sa {{email}}",
    notYet: "Hindi pa verified. Buksan muna ang link sa email.",
  },
  double: {
    title: "Nadoble ba ang bayad?",
    message:
      "Bawat isa rito ay sapat na para sa due ng {{date}}. Tuloy ang mga paalala hangga't hindi ito naaayos.",
    payment: "{{person}}: {{amount}} noong {{date}}",
    keep: "Panatilihin ang mga bayad",
    kept: "Pinanatili ang mga bayad",
    undo: "Bawiin ang isa",
    undoTitle: "Aling bayad ang babawiin?",
    undoMessage:
      "Bawiin kung nadoble lang ang record o na-refund na. Kung dalawang beses talagang nabayaran, panatilihin ito.",
  },
  errors: {
    self_invite: "Sarili mong email iyan. Ilagay ang email ng ii-invite mo.",
    duplicate_invite: "Na-invite mo na siya rito.",
    member_limit:
      "Hanggang {{memberCount}} tao lang ang puwedeng ka-share sa isang utang o bayarin. Mag-alis muna ng isa.",
    daily_limit: "Hanggang {{dailyInviteCount}} invite lang bawat araw. Subukan ulit bukas.",
    requestSize: "Hanggang {{limit}} utang at bayarin lang sa isang invite.",
    unverified_email: "I-verify muna ang email mo.",
    share_ended: "Wala na ang invite na ito.",
    offline: "Kailangan ng internet para sa pag-share. Kumonekta at subukan ulit.",
    unauthenticated: "Mag-sign in ulit para magpatuloy.",
    forbidden: "Nabura na ito, o hindi mo na ito puwedeng gawin.",
  },
};
