import type { Translation } from "@/locales/types";

export const payments: Translation<"payments"> = {
  actions: {
    recordPayment: "Itala ang bayad",
    markPaid: "Markahang bayad",
    share: "I-share",
    enterStatement: "Ilagay ang statement",
    skip: "Laktawan ang due na ito",
    archive: "I-archive",
    unarchive: "Alisin sa archive",
  },
  payable: {
    addCharge: "Magdagdag ng singil",
    chargeHint: "Multa, bagong binili, o dagdag na hiram.",
    waive: "Magbawas ng halaga",
    waiverHint: "Diskuwento, rebate, o bahaging hindi na sisingilin. Hindi ito bibilanging bayad.",
    close: "Isara nang hindi binabayaran",
    recorded: "Bayad na ang {{amount}}!",
    celebration: "{{amount}} ang nabawas sa pasanin mo.",
  },
  receivable: {
    addCharge: "Dagdagan ang utang",
    chargeHint: "Dagdag na pautang, o interes na napagkasunduan.",
    waive: "Huwag nang singilin ang bahagi",
    waiverHint: "Ang bahaging hindi mo na sisingilin. Hindi ito bibilanging natanggap.",
    close: "Huwag nang singilin ang natitira",
    recorded: "Natanggap ang {{amount}}!",
    celebration: "{{amount}} ang naibalik.",
  },
  fields: {
    amount: "Halaga",
    date: "Petsa",
    method: "Paraan ng bayad",
    otherMethod: "Iba pa",
    customMethod: "Ibang paraan",
    customMethodPlaceholder: "Kaltas sa sweldo, padala…",
    note: "Note",
    notePlaceholder: "Ref. no. (opsyonal)",
  },
  suggestions: {
    due: "{{amount}} na due",
    arrears: "{{amount}} hanggang ngayon",
    payoff: "{{amount}} lahat",
  },
  balance: {
    afterSaving: "Pagkatapos nito: {{balance}}",
    remaining: "{{amount}} ang natitira.",
    nextDue: "{{amount}} ang due sa {{date}}.",
    overdue: "{{amount}} ang kulang mula {{date}}.",
    paid: "Bayad na lahat.",
    overpaid: "Bayad na lahat, may sobrang {{amount}}.",
  },
  dueCovered: "Ayos na ang due ng {{date}}. Tingnan muna ang history para hindi madoble ang bayad.",
  overpayment: {
    title: "Sobra ito ng {{difference}} sa natitira",
    message: "{{expected}} na lang ang babayaran, pero {{paid}} ang bayad na ito.",
    confirm: "I-save bilang sobrang bayad",
    fee: "Interes o fee ang sobra",
  },
  billDifference: {
    title: "Iba ba ang bill ngayon?",
    message: "{{expected}} ang due, at {{paid}} ang bayad na ito.",
    accept: "Oo, {{paid}} ang dapat bayaran",
    advance: "Hindi, advance ang {{difference}}",
    partial: "Hindi, kulang pa ng {{difference}}",
  },
  markPaid: {
    title: "Markahang bayad ang {{name}}?",
    message: "Magtatala ito ng bayad na {{amount}} ngayong araw.",
    onlyDue: "Ang due lang na {{amount}}",
    outdated: "Kababago lang ng balanse, kaya walang naitala. Pakitingnan ulit.",
  },
  milestones: {
    firstPayment: "Naitala na ang unang bayad!",
    halfway: "Nakakalahati ka na!",
    monthOnTime: "Bayad na lahat para sa {{month}}, walang na-late!",
  },
  celebration: {
    title: "Bayad na!",
    paid: "Bayad na nang buo ang {{name}}.",
    cleared: "Mga utang na tapos na",
    clearedCount: "{{clearedCount}} sa {{totalCount}}",
    debtFree: "Iyon na ang huli. Wala ka nang utang!",
  },
  undo: {
    action: "Bawiin",
    payoff: "Bawiin ang bayad na ito",
    title: "Bawiin ang {{amount}} ng {{date}}?",
    message: "Hindi na ito isasama sa balanse.",
    done: "Nabawi na",
  },
  correction: {
    action: "Itama",
    payment: "Itama ang bayad",
    adjustment: "Itama ang record",
    done: "Naitama na",
  },
  adjustment: {
    billDateHint: "Idadagdag ito sa unang due mula sa petsang ito.",
    newDueDate: "Bagong due date",
    newDueDateHint: "Bayad na ito nang buo, kaya may sariling due date ang bagong halaga.",
    notePlaceholder: "Para saan (opsyonal)",
    chargeSaved: "Naidagdag ang {{amount}}",
    waiverSaved: "Naibawas ang {{amount}}",
  },
  statement: {
    balance: "Balanse sa statement",
    balanceHint:
      "Ang total amount due. Itutugma ito ng Siloy, kasama ang interes at fees ng bangko.",
    minimumDue: "Minimum na babayaran",
    minimumDueHint: "Ilagay ang 0 kung wala.",
    issuedOn: "Petsa ng statement",
    issuedOnHint: "Ibabawas sa balanse ang mga bayad mula sa araw na ito.",
    dueDate: "Due date ng bayad",
    saved: "Na-save ang statement",
    olderTitle: "Palitan ang statement ng {{date}}?",
    olderMessage:
      "Mas maaga ang petsa nito. Kapag na-save, hindi na gagamitin ang mga mas bagong statement.",
    olderConfirm: "Palitan",
  },
  skip: {
    title: "Laktawan ang due ng {{date}}?",
    message:
      "Aalisin ang {{amount}} nang hindi binibilang na bayad, at titigil ang mga paalala nito.",
    confirm: "Laktawan",
    done: "Nilaktawan ang {{date}}",
  },
  close: {
    title: "Isara ang {{name}}?",
    message:
      "Aalisin ang natitirang {{amount}} nang hindi binibilang na bayad, at titigil ang mga paalala. Puwede mo itong bawiin sa history.",
    billMessage:
      "Hindi na ito uulit, at aalisin ang anumang kulang nang hindi binibilang na bayad. Mananatili ang history nito.",
    done: "Naisara ang {{name}}",
  },
  archived: "Na-archive ang {{name}}",
  unarchived: "Balik na sa listahan ang {{name}}",
  delete: {
    title: "Burahin ang {{name}}?",
    message:
      "Mabubura rin ang mga bayad, resibo at paalala nito. I-archive na lang kung gusto mong itabi ang history.",
    sharedMessage:
      "Mabubura rin ang mga bayad, resibo at paalala nito, pati sa lahat ng ka-share mo. I-archive na lang kung gusto mong itabi ang history.",
    done: "Nabura ang {{name}}",
  },
  errors: {
    futureDate: "Piliin ang araw na ito o mas maaga.",
    beforeStatement:
      "Sakop na ng huling statement ang araw na iyon. Ipatala sa may-ari ang bayad na ito.",
    waiverTooLarge: "{{amount}} na lang ang natitira.",
    minimumTooLarge: "Hindi puwedeng mas malaki ang minimum kaysa sa balanse.",
    dueBeforeStatement: "Hindi puwedeng mauna ang due date sa petsa ng statement.",
    archived: "Naka-archive ito, kaya walang maidadagdag dito.",
    notAllowed: "Hindi ito kasama sa access mo. Ipagawa ito sa may-ari.",
  },
};
