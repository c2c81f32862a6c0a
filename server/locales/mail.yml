_version: 2

mail.footer:
  en: "You receive this because this address has a Kote Nou account. Privacy policy: %{url}"
  fr: "Vous recevez ce message car cette adresse est liée à un compte Kote Nou. Politique de confidentialité : %{url}"
  ht: "Ou resevwa mesaj sa a paske imèl sa a gen yon kont Kote Nou. Règleman sou vi prive: %{url}"

mail.email_confirmation.subject:
  en: "Confirm your email address"
  fr: "Confirmez votre adresse e-mail"
  ht: "Konfime imèl ou"

mail.email_confirmation.body:
  en: "Enter this code in Kote Nou, under Settings, to confirm your address. It works for 30 minutes."
  fr: "Saisissez ce code dans les paramètres de Kote Nou pour confirmer votre adresse. Il est valable 30 minutes."
  ht: "Mete kòd sa a nan Paramèt Kote Nou pou w konfime imèl ou. Li bon pou 30 minit."

mail.password_reset.subject:
  en: "Reset your password"
  fr: "Réinitialisez votre mot de passe"
  ht: "Chwazi yon nouvo modpas"

mail.password_reset.body:
  en: "Enter this code in Kote Nou to choose a new password. It works for 30 minutes. Never share it. If you didn’t ask for it, ignore this message."
  fr: "Saisissez ce code dans Kote Nou pour choisir un nouveau mot de passe. Il est valable 30 minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez ce message."
  ht: "Mete kòd sa a nan Kote Nou pou w chwazi yon nouvo modpas. Li bon pou 30 minit. Pa janm bay pèsonn li. Si se pa ou ki te mande l, pa okipe mesaj sa a."

mail.password_changed.subject:
  en: "Your password was changed"
  fr: "Votre mot de passe a été modifié"
  ht: "Modpas ou chanje"

mail.password_changed.body:
  en: "Your Kote Nou password was changed, and your other devices were signed out. If this wasn’t you, use “Forgot your password?” in the app right away."
  fr: "Votre mot de passe Kote Nou a été modifié et vos autres appareils ont été déconnectés. Si ce n’était pas vous, utilisez tout de suite « Mot de passe oublié ? » dans l’application."
  ht: "Modpas Kote Nou ou a chanje, epi lòt aparèy ou yo dekonekte. Si se pa ou ki fè sa, peze “Ou bliye modpas ou?” nan aplikasyon an touswit."

mail.listing_approved.subject:
  en: "Your business is in the directory"
  fr: "Votre entreprise est dans l’annuaire"
  ht: "Biznis ou nan anyè a"

mail.listing_approved.body:
  en: "A moderator approved “%{name}”. Members can now find it on Kote Nou."
  fr: "La modération a approuvé « %{name} ». Les membres peuvent maintenant trouver votre entreprise sur Kote Nou."
  ht: "Yon moderatè apwouve “%{name}”. Kounye a manm yo ka jwenn li sou Kote Nou."

mail.listing_rejected.subject:
  en: "Your listing needs changes"
  fr: "Votre fiche doit être modifiée"
  ht: "Paj biznis ou bezwen koreksyon"

mail.listing_rejected.body:
  en: "A moderator could not approve “%{name}”. The reason:\n\n%{reason}\n\nEdit the listing in the app to send it for review again."
  fr: "La modération n’a pas pu approuver « %{name} ». Motif :\n\n%{reason}\n\nModifiez la fiche dans l’application pour la soumettre à nouveau."
  ht: "Yon moderatè pa t ka apwouve “%{name}”. Men rezon an:\n\n%{reason}\n\nModifye biznis la nan aplikasyon an pou w voye l ankò."

mail.verification_approved.subject:
  en: "Your business is verified"
  fr: "Votre entreprise est vérifiée"
  ht: "Biznis ou verifye"

mail.verification_approved.body:
  en: "“%{name}” now shows the Verified badge. We deleted your proof document."
  fr: "« %{name} » affiche maintenant le badge Vérifié. Nous avons supprimé votre justificatif."
  ht: "Kounye a “%{name}” gen badj Verifye a. Nou efase dokiman ou te voye a."

mail.verification_rejected.subject:
  en: "We could not verify your business"
  fr: "Nous n’avons pas pu vérifier votre entreprise"
  ht: "Nou pa t ka verifye biznis ou"

mail.verification_rejected.body:
  en: "A moderator could not verify “%{name}”. The reason:\n\n%{reason}\n\nWe deleted your proof document. You can send another one in the app."
  fr: "La modération n’a pas pu vérifier « %{name} ». Motif :\n\n%{reason}\n\nNous avons supprimé votre justificatif. Vous pouvez en envoyer un autre dans l’application."
  ht: "Yon moderatè pa t ka verifye “%{name}”. Men rezon an:\n\n%{reason}\n\nNou efase dokiman ou te voye a. Ou ka voye yon lòt nan aplikasyon an."

mail.content_hidden.subject:
  en: "Something you shared is in review"
  fr: "Un de vos contenus est en cours d’examen"
  ht: "Y ap egzamine yon bagay ou pibliye"

mail.content_hidden.body:
  en: "Several members reported your profile or something you shared, so it is hidden until a moderator reviews it. If it follows the community standards, it will come back."
  fr: "Plusieurs membres ont signalé votre profil ou un de vos contenus. Il est masqué jusqu’à son examen par la modération, et sera rétabli s’il respecte les règles de la communauté."
  ht: "Plizyè manm rapòte pwofil ou oswa yon bagay ou pibliye. Li kache jiskaske yon moderatè egzamine l. Si li respekte règ kominote a, l ap parèt ankò."

mail.content_removed.subject:
  en: "A moderator hid something you shared"
  fr: "La modération a masqué un de vos contenus"
  ht: "Yon moderatè kache yon bagay ou pibliye"

mail.content_removed.body:
  en: "A moderator found that your profile or something you shared does not follow the community standards, and hid it."
  fr: "La modération a jugé que votre profil ou un de vos contenus ne respecte pas les règles de la communauté, et l’a masqué."
  ht: "Yon moderatè wè pwofil ou oswa yon bagay ou pibliye pa respekte règ kominote a, epi li kache l."

mail.content_restored.subject:
  en: "What you shared is visible again"
  fr: "Votre contenu est de nouveau visible"
  ht: "Sa ou te pibliye a parèt ankò"

mail.content_restored.body:
  en: "A moderator reviewed the reports about your profile or something you shared, and restored it. There is nothing you need to do."
  fr: "La modération a examiné les signalements visant votre profil ou un de vos contenus, et l’a rétabli. Vous n’avez rien à faire."
  ht: "Yon moderatè egzamine rapò yo te fè sou pwofil ou oswa sou yon bagay ou pibliye, epi li remete l. Ou pa bezwen fè anyen."

mail.account_suspended.subject:
  en: "Your account is suspended"
  fr: "Votre compte est suspendu"
  ht: "Kont ou sispann"

mail.account_suspended.body:
  en: "A moderator suspended your account for not following the community standards. Your profile, businesses and reviews are hidden. You can still sign in to delete your account."
  fr: "La modération a suspendu votre compte pour manquement aux règles de la communauté. Votre profil, vos entreprises et vos avis sont masqués. Vous pouvez encore vous connecter pour supprimer votre compte."
  ht: "Yon moderatè sispann kont ou paske li pa respekte règ kominote a. Pwofil ou, biznis ou ak evalyasyon ou yo kache. Ou ka toujou konekte pou efase kont ou."

mail.account_unsuspended.subject:
  en: "Your suspension has ended"
  fr: "Votre suspension est levée"
  ht: "Kont ou pa sispann ankò"

mail.account_unsuspended.body:
  en: "A moderator lifted the suspension of your account. You can sign in and use Kote Nou again."
  fr: "La modération a levé la suspension de votre compte. Vous pouvez de nouveau vous connecter et utiliser Kote Nou."
  ht: "Yon moderatè leve sispansyon kont ou a. Ou ka konekte epi sèvi ak Kote Nou ankò."

mail.deletion_scheduled.subject:
  en: "Your account is deleted"
  fr: "Votre compte est supprimé"
  ht: "Kont ou efase"

mail.deletion_scheduled.body:
  en: "Other members can no longer see your account. In 30 days we will erase it for good. To keep it, sign in before then."
  fr: "Les autres membres ne voient plus votre compte. Dans 30 jours, nous l’effacerons définitivement. Pour le garder, connectez-vous d’ici là."
  ht: "Lòt manm yo pa ka wè kont ou ankò. Nan 30 jou, n ap efase l nèt. Si ou vle kenbe l, konekte anvan dat sa a."

mail.deletion_cancelled.subject:
  en: "Your account is restored"
  fr: "Votre compte est rétabli"
  ht: "Kont ou tounen"

mail.deletion_cancelled.body:
  en: "You signed in, so we canceled the deletion. Your profile, businesses and reviews are back."
  fr: "Votre connexion a annulé la suppression. Votre profil, vos entreprises et vos avis sont rétablis."
  ht: "Ou konekte, donk nou p ap efase kont ou ankò. Pwofil ou, biznis ou ak evalyasyon ou yo tounen."
