export interface TestLogin {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  description: string;
}

function defineLogin(displayName: string, description: string): TestLogin {
  const username = displayName.toLowerCase();
  return {
    userId: `sample-${username}`,
    email: `${username}@example.com`,
    password: "siloy-sample",
    displayName,
    description,
  };
}

export const TEST_LOGINS = {
  owner: defineLogin("Maria", "sample household"),
  partner: defineLogin("Jose", "partner who pays some of the bills"),
  administrator: defineLogin("Admin", "back office administrator"),
};
