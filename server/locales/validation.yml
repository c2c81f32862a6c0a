_version: 2

validation.required:
  en: "Fill in this field."
  fr: "Remplissez ce champ."
  ht: "Ranpli espas sa a."

validation.too_short:
  en: "Use at least %{min} characters."
  fr: "Utilisez au moins %{min} caractères."
  ht: "Mete omwen %{min} karaktè."

validation.too_long:
  en: "Use at most %{max} characters."
  fr: "Utilisez au plus %{max} caractères."
  ht: "Pa depase %{max} karaktè."

validation.too_many:
  en: "Choose at most %{max}."
  fr: "Choisissez-en au plus %{max}."
  ht: "Pa chwazi plis pase %{max}."

validation.email:
  en: "Enter an email address, like name@example.com."
  fr: "Saisissez une adresse e-mail, comme nom@exemple.com."
  ht: "Mete yon adrès imèl, tankou non@egzanp.com."

validation.terms:
  en: "Accept the terms to create an account."
  fr: "Acceptez les conditions pour créer un compte."
  ht: "Aksepte kondisyon yo pou w kreye yon kont."

validation.locality:
  en: "Choose a city from the suggestions."
  fr: "Choisissez une ville parmi les suggestions."
  ht: "Chwazi yon vil nan lis la."

validation.pin:
  en: "The pin is too far from the town. Move it, or choose the nearest town."
  fr: "Le repère est trop loin de la ville. Déplacez-le ou choisissez la ville la plus proche."
  ht: "Pwen an twò lwen vil la. Deplase l, oswa chwazi vil ki pi pre a."

validation.url:
  en: "Enter a web address like example.com/menu."
  fr: "Saisissez une adresse web comme exemple.com/menu."
  ht: "Mete yon adrès entènèt tankou egzanp.com/meni."

validation.phone:
  en: "Enter a valid phone number. For another country, start with + and its code."
  fr: "Saisissez un numéro valide. Pour un autre pays, commencez par + et son indicatif."
  ht: "Mete yon nimewo telefòn ki valab. Pou yon lòt peyi, kòmanse ak + epi kòd peyi a."

validation.hours_format:
  en: "Check the days and times of the opening hours."
  fr: "Vérifiez les jours et les heures d’ouverture."
  ht: "Tcheke jou ak lè biznis la louvri yo."

validation.hours_overlap:
  en: "Two time ranges overlap."
  fr: "Deux plages horaires se chevauchent."
  ht: "Gen de peryòd ki tonbe sou menm lè."

validation.hours_count:
  en: "Use at most 4 time ranges a day."
  fr: "Indiquez au plus 4 plages horaires par jour."
  ht: "Pa mete plis pase 4 peryòd pa jou."

validation.stars:
  en: "Choose 1 to 5 stars."
  fr: "Choisissez de 1 à 5 étoiles."
  ht: "Chwazi ant 1 ak 5 zetwal."

validation.current_password:
  en: "That isn’t your current password."
  fr: "Ce n’est pas votre mot de passe actuel."
  ht: "Se pa modpas ou genyen kounye a."
