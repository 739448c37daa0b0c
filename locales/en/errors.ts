/** The user's message for each `AppError` code. The API's error codes are used unchanged. */
export default {
  unknown: 'That did not work. Please try again.',
  cancelled: 'Cancelled.',
  nothing_to_print: 'There is nothing to print yet.',
  offline: 'You are offline. Check your connection and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  server_error: 'The service is unavailable right now. Please try again later.',
  unauthorized: 'Your sign-in has expired. Please sign in again.',
  rate_limited: 'Too many tries. Please wait a little and try again.',
  too_many_questions: 'Up to 100 questions print at a time. Select fewer.',
  invalid_code: 'That code is wrong or has expired.',
  mail_failed: 'We could not send the email. Check the address and try again.',
  unreadable_image: 'This picture could not be opened. Try a JPEG or PNG.',
};
