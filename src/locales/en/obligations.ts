export const obligations = {
  title: "Debts & bills",
  tabsLabel: "Which debts and bills",
  tabs: { active: "Active", paid: "Paid", shared: "Shared with me", archived: "Archived" },
  search: "Search",
  searchField: "Search by name, lender or note",
  closeSearch: "Close search",
  people: "People",
  filter: {
    title: "Filter and sort",
    category: "Category",
    allCategories: "All",
    sort: "Sort by",
    clear: "Clear filters",
  },
  sorts: {
    due_date: "Due date",
    largest: "Largest first",
    smallest: "Smallest first",
    name: "Name",
    newest: "Newest",
  },
  empty: {
    active: { title: "Nothing to pay", message: "Debts and bills you add will show here." },
    paid: { title: "Nothing fully paid yet", message: "Each debt you clear moves here." },
    shared: {
      title: "Nothing shared with you",
      message: "When someone shares a bill and you accept, it shows here.",
    },
    archived: {
      title: "Nothing archived",
      message: "Archived debts and bills stay out of your totals and reminders.",
    },
    filtered: { title: "No matches", message: "Try another word or category." },
  },
} as const;
