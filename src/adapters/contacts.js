import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /**
   * Asks for permission and reads addresses only, never names.
   * @returns {Promise<?{ emails: string[], phoneNumbers: string[] }>} Null when permission is denied.
   */
  async readAddresses() {
    if (!(await requestPermissionsAsync()).granted) return null;
    const entries = await Contact.getAllDetails([ContactField.EMAILS, ContactField.PHONES]);
    const collectValues = (field, key) =>
      entries.flatMap((entry) => entry[field] ?? []).flatMap((value) => value[key] ?? []);
    return {
      emails: collectValues(ContactField.EMAILS, 'address'),
      phoneNumbers: collectValues(ContactField.PHONES, 'number'),
    };
  },
};
