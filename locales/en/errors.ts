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
  payload_too_large: 'This file is over the 20 MB limit. Save a smaller copy and try again.',
  too_many_pages:
    'This file is over the limit of 50 pages. Save only the pages you need and try again.',
  encrypted_document: 'This file needs a password. Save a copy without one and try again.',
  corrupt_document: 'This file is damaged. Download or save it again, then retry.',
  unsupported_document: 'This kind of file cannot be printed. Save it as a PDF and try again.',
  incomplete_download: 'The download was incomplete. Check your connection and try again.',
  renderer_failed: 'The pages could not be prepared. Close other apps and try again.',
  converter_busy: 'Many files are being converted right now. Please try again in a moment.',
  converter_unavailable:
    'Word and PowerPoint conversion is unavailable. Save the file as a PDF to print it.',
  conversion_timeout: 'This file took too long to convert. Save it as a PDF to print it.',
  draft_too_large: 'This is too long to keep as a draft. Shorten it so that your drafts are saved.',
  invalid_code: 'That code is wrong or has expired.',
  mail_failed: 'We could not send the email. Check the address and try again.',
  unreadable_image: 'This picture could not be opened. Try a JPEG or PNG.',
};
