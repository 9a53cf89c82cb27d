/** A browser has no address book. This one lists seeded accounts, of which omar has not opted in. */
let addressBook = {
  emails: [
    'Priya@Example.com',
    'jonas@example.com',
    'hana@example.com',
    'wild_elena@example.com',
    'omar@example.com',
  ],
  phoneNumbers: ['(415) 555-0123'],
};

export const contacts = {
  readAddresses: async () => addressBook,
  /** @param {?object} addresses Null acts as a denied permission. */
  setAddresses(addresses) {
    addressBook = addresses;
  },
};
