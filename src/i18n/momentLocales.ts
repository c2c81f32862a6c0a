import moment from 'moment';
import 'moment/locale/fr';

// moment ships no Haitian Creole locale.
moment.defineLocale('ht', {
  months: 'janvye fevriye mas avril me jen jiyè out septanm oktòb novanm desanm'.split(' '),
  monthsShort: 'jan fev mas avr me jen jiy out sept okt nov des'.split(' '),
  weekdays: 'dimanch lendi madi mèkredi jedi vandredi samdi'.split(' '),
  weekdaysShort: 'dim len mad mèk jed van sam'.split(' '),
  weekdaysMin: 'di le ma mè je va sa'.split(' '),
  longDateFormat: {
    LT: 'HH:mm',
    LTS: 'HH:mm:ss',
    L: 'DD/MM/YYYY',
    LL: 'D MMMM YYYY',
    LLL: 'D MMMM YYYY HH:mm',
    LLLL: 'dddd D MMMM YYYY HH:mm',
  },
  week: { dow: 1, doy: 4 },
});

// Defining a locale also makes it the global default.
moment.locale('en');
