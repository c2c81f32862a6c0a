import type { Translation } from '@/i18n/types';

export const releaseNotes: Translation<'releaseNotes'> = {
  title: 'Nouveautés',
  dismiss: 'J’ai compris',
  markdown: `### Cherchez avec vos mots
En créole, en français ou en anglais, sur la carte ou avec **Près de moi**. Les noms de lieux suivent désormais votre langue, et vos favoris restent disponibles hors ligne.

### Gardez le contact
Écrivez à une entreprise, créez un groupe ou interrogez le forum. Vos messages attendent le retour de la connexion.

### Vous décidez qui vous voit
Votre visibilité en ligne reste **désactivée** tant que vous ne l’activez pas, et un code d’invitation écarte les inconnus.`,
};
