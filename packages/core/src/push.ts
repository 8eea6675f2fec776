/** The app creates this notification channel. Android files a push that names none under "Miscellaneous". */
export const ANDROID_MESSAGES_CHANNEL_ID = 'messages';
