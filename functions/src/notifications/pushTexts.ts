import type {NotificationText, PushCategory} from '../../../domain/notifications/notification';
import type {Language} from '../../../domain/text/language';

/** A push passes through Google and Apple and shows on a locked screen, so its text is fixed. */
export const PUSH_TEXTS: Record<Language, Record<PushCategory, NotificationText>> = {
  en: {
    alerts: {title: 'New alert', body: 'Open Laylak to see who needs attention.'},
    messages: {title: 'New message', body: 'Open Laylak to read it.'},
    photos: {title: 'New photo', body: 'The care team has shared a photo with you.'},
    invoices: {title: 'New invoice', body: 'Open Laylak to see it.'},
    announcements: {title: 'New announcement', body: 'The home has news for you.'},
  },
  fr: {
    alerts: {title: 'Nouvelle alerte', body: 'Ouvrez Laylak pour voir qui a besoin d’attention.'},
    messages: {title: 'Nouveau message', body: 'Ouvrez Laylak pour le lire.'},
    photos: {title: 'Nouvelle photo', body: 'L’équipe soignante a partagé une photo avec vous.'},
    invoices: {title: 'Nouvelle facture', body: 'Ouvrez Laylak pour la consulter.'},
    announcements: {title: 'Nouvelle annonce', body: 'L’établissement a des nouvelles pour vous.'},
  },
  ar: {
    alerts: {title: 'تنبيه جديد', body: 'افتح ليلك لمعرفة من يحتاج إلى عناية.'},
    messages: {title: 'رسالة جديدة', body: 'افتح ليلك لقراءتها.'},
    photos: {title: 'صورة جديدة', body: 'شارك فريق الرعاية صورة معك.'},
    invoices: {title: 'فاتورة جديدة', body: 'افتح ليلك للاطلاع عليها.'},
    announcements: {title: 'إعلان جديد', body: 'لدى الدار أخبار لك.'},
  },
};
