// moment's locale files ship no type declarations.
declare module 'moment/locale/fr';
