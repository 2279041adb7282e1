import type { Translation } from "@/locales/types";

export const obligations: Translation<"obligations"> = {
  title: "Bayarin",
  tabsLabel: "Aling mga utang at bayarin",
  tabs: {
    active: "Aktibo",
    paid: "Bayad na",
    shared: "Naka-share",
    archived: "Naka-archive",
  },
  search: "Maghanap",
  searchField: "Pangalan, tao o note",
  closeSearch: "Isara ang paghahanap",
  people: "Mga tao",
  filter: {
    title: "I-filter at ayusin",
    category: "Kategorya",
    allCategories: "Lahat",
    sort: "Ayusin ayon sa",
    clear: "Alisin ang mga filter",
  },
  sorts: {
    due_date: "Due date",
    largest: "Pinakamalaki",
    smallest: "Pinakamaliit",
    name: "Pangalan",
    newest: "Pinakabago",
  },
  empty: {
    active: {
      title: "Walang babayaran",
      message: "Dito lalabas ang mga utang at bayaring idadagdag mo.",
    },
    paid: {
      title: "Wala pang tapos bayaran",
      message: "Dito lilipat ang bawat utang na matatapos mo.",
    },
    shared: {
      title: "Walang naka-share sa iyo",
      message: "Kapag may nag-share ng bayarin at tinanggap mo, dito ito lalabas.",
    },
    archived: {
      title: "Walang naka-archive",
      message: "Hindi kasama sa kabuuan at sa mga paalala ang mga naka-archive.",
    },
    filtered: { title: "Walang tugma", message: "Sumubok ng ibang salita o kategorya." },
  },
};
