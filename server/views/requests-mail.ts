/** Mail is not private, so this is given only a count. */
export function requestsMail(count: number) {
  const subject = count === 1 ? 'A new consultation request' : `${count} new consultation requests`;
  return {
    subject,
    text: `${subject} came in.\n\nOpen Requests in the editors' console of Immigration Case Tracker (/admin/requests).\n`,
  };
}
