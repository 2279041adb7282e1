import type { Translation } from "@/locales/types";

export const home: Translation<"home"> = {
  greeting: { morning: "Magandang umaga", afternoon: "Magandang hapon", evening: "Magandang gabi" },
  totalOwed: "Kabuuang utang",
  paidThisMonth: "{{amount}} ang nabayaran ngayong buwan",
  nextDues: "Susunod na babayaran",
  calendar: "Kalendaryo",
  noDues: "Walang paparating na due date.",
  owedToYou: "Utang sa iyo",
  owedToYouHint: "Mga ipinautang mo",
  bird: {
    overdue_one: "{{count}} araw nang late ang {{name}}. {{amount}} na lang at updated ka na.",
    overdue_other: "{{count}} na araw nang late ang {{name}}. {{amount}} na lang at updated ka na.",
    severalOverdue: "{{count}} ang late na, {{amount}} lahat. Unahin natin ang {{name}}.",
    shortfall:
      "Baka kulangin ng {{amount}} ang sweldo ng {{date}}. Silipin ang Araw ng sweldo para makapaghanda.",
    overBudget: "Kulang ng {{amount}} ang kita ngayong buwan. Tingnan natin ang budget.",
    dueToday: "Ngayon ang due ng {{name}}: {{amount}}.",
    dueSoon: "Sa {{date}} ang due ng {{name}}. Magtabi na ng {{amount}}.",
    onTrack: "Ayos ang takbo mo. Susunod ang {{name}} sa {{date}}.",
    undated: "Walang due ngayon. Kahit magkano, bawas na sa {{amount}}.",
    settled: "Wala kang babayaran ngayon. Ang galing!",
  },
  sync: {
    synced: "Naka-sync na lahat",
    syncing: "Nagsi-sync…",
    offline: "Offline. Naka-save ang lahat sa phone na ito.",
    pending_one: "Offline. {{count}} pagbabago ang naka-save dito at masi-sync mamaya.",
    pending_other: "Offline. {{count}} na pagbabago ang naka-save dito at masi-sync mamaya.",
    unauthenticated:
      "Mag-sign in ulit para tuloy ang pag-sync. Hindi mawawala ang mga binago mo sa phone na ito.",
    signIn: "Mag-sign in ulit",
    recovering:
      "May data sa phone na ito na hindi mabasa. Mada-download ulit ito kapag online ka na; baka kulang muna ang mga halaga.",
    refused: "May pagbabago sa phone na ito na hindi na-save sa account mo.",
    seeDetails: "Tingnan kung alin",
  },
};
