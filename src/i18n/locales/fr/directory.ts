import type { Translation } from '@/i18n/types';

export const directory: Translation<'directory'> = {
  showMap: 'Carte',
  showList: 'Liste',
  searchLabel: 'Rechercher une entreprise',
  searchPlaceholder: 'Griot, salon, Laval…',
  shortSearchPlaceholder: 'Rechercher',
  correctedSearch: 'Résultats pour « {{text}} ».',
  searching: 'Recherche dans tout l’annuaire',
  categories: {
    restaurant: 'Restaurants',
    salon: 'Salons',
    professional_service: 'Services',
    shop: 'Boutiques',
    other: 'Autres',
  },
  empty: {
    title: 'Aucune entreprise ne correspond.\nEffacez les filtres ou ajoutez la vôtre.',
    offlineTitle: 'Aucun résultat hors ligne',
    offlineMessage:
      'Hors ligne, la recherche porte sur les entreprises enregistrées sur ce téléphone.',
    nearbyTitle: 'Aucune entreprise à moins de {{distance}}',
    nearbyMatchTitle: 'Aucun résultat à moins de {{distance}}',
    nearbyMessage: 'Cherchez plus loin, ou ajoutez la première.',
    searchEverywhere: 'Chercher partout',
    addListing: 'Ajouter votre entreprise',
  },
  filters: {
    title: 'Filtres',
    active_one: 'Filtres, {{count}} actif',
    active_other: 'Filtres, {{count}} actifs',
    category: 'Catégorie',
    country: 'Pays',
    region: 'Région',
    city: 'Ville',
    all: {
      country: 'Tous les pays',
      region: 'Toutes les régions',
      city: 'Toutes les villes',
    },
    clear: 'Effacer les filtres',
    reset: 'Effacer',
    apply: 'Appliquer',
    applyWithCount_one: 'Voir {{count}} entreprise',
    applyWithCount_other: 'Voir {{count}} entreprises',
  },
  map: {
    pin: '{{category}} sur la carte',
    empty: 'Aucune entreprise ne correspond.',
    failureMessage: 'Vous retrouverez toutes les entreprises dans la liste.',
    backToList: 'Voir la liste',
  },
};
