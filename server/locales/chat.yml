_version: 2

chat.empty_message:
  en: "Write a message or add a photo."
  fr: "Écrivez un message ou ajoutez une photo."
  ht: "Ekri yon mesaj oswa ajoute yon foto."
