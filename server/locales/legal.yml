_version: 2

legal.terms:
  en: "Terms of use"
  fr: "Conditions d’utilisation"
  ht: "Kondisyon itilizasyon"

legal.privacy:
  en: "Privacy policy"
  fr: "Politique de confidentialité"
  ht: "Règleman sou vi prive"

legal.community-standards:
  en: "Community standards"
  fr: "Règles de la communauté"
  ht: "Règ kominote a"

legal.account-deletion:
  en: "Delete your account"
  fr: "Supprimer votre compte"
  ht: "Efase kont ou"

legal.contact:
  en: "Contact"
  fr: "Nous contacter"
  ht: "Kontakte nou"
