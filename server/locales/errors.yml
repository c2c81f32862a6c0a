_version: 2

errors.invalid_request:
  en: "We couldn’t read that request. Check what you entered and try again."
  fr: "Cette demande est illisible. Vérifiez votre saisie et réessayez."
  ht: "Nou pa t ka li demann sa a. Tcheke sa ou ekri a epi eseye ankò."

errors.validation_failed:
  en: "Some details need a correction."
  fr: "Certaines informations sont à corriger."
  ht: "Gen kèk enfòmasyon pou w korije."

errors.not_found:
  en: "This isn’t available."
  fr: "Ce contenu n’est pas disponible."
  ht: "Sa a pa disponib."

errors.forbidden:
  en: "You don’t have permission to do that."
  fr: "Vous n’avez pas l’autorisation de faire cela."
  ht: "Ou pa gen pèmisyon pou fè sa."

errors.payload_too_large:
  en: "That is too long to send."
  fr: "Ce contenu est trop long pour être envoyé."
  ht: "Sa a twò long pou voye."

errors.request_timeout:
  en: "The connection is too slow. Try again."
  fr: "La connexion est trop lente. Réessayez."
  ht: "Koneksyon an twò lan. Eseye ankò."

errors.rate_limited:
  en: "Too many attempts. Try again later."
  fr: "Trop de tentatives. Réessayez plus tard."
  ht: "Ou eseye twòp fwa. Eseye ankò pita."

errors.internal:
  en: "Something went wrong on our side. Try again."
  fr: "Un problème est survenu de notre côté. Réessayez."
  ht: "Gen yon pwoblèm bò kote pa nou. Eseye ankò."

errors.unavailable:
  en: "The service is unavailable right now. Try again in a moment."
  fr: "Le service est indisponible pour l’instant. Réessayez dans un moment."
  ht: "Sèvis la pa disponib kounye a. Eseye ankò nan yon ti moman."

errors.unauthenticated:
  en: "Your session has ended. Sign in again."
  fr: "Votre session a expiré. Reconnectez-vous."
  ht: "Sesyon ou fini. Konekte ankò."

errors.invalid_credentials:
  en: "The email or password is incorrect."
  fr: "L’adresse e-mail ou le mot de passe est incorrect."
  ht: "Imèl la oswa modpas la pa kòrèk."

errors.email_taken:
  en: "An account already uses this email."
  fr: "Un compte utilise déjà cette adresse e-mail."
  ht: "Gen yon kont ki deja sèvi ak imèl sa a."

errors.account_suspended:
  en: "Your account is suspended."
  fr: "Votre compte est suspendu."
  ht: "Yo sispann kont ou."

errors.moderator_required:
  en: "Only moderators can do that."
  fr: "Cette action est réservée aux modérateurs."
  ht: "Se moderatè sèlman ki ka fè sa."

errors.invalid_code:
  en: "That code is incorrect or has expired."
  fr: "Ce code est incorrect ou a expiré."
  ht: "Kòd sa a pa kòrèk oswa li ekspire."

errors.apple_sign_in_disabled:
  en: "Sign in with Apple isn’t available. Use your email."
  fr: "La connexion avec Apple n’est pas disponible. Utilisez votre adresse e-mail."
  ht: "Koneksyon ak Apple pa disponib. Sèvi ak imèl ou."

errors.invalid_apple_token:
  en: "Apple couldn’t confirm your sign-in. Try again."
  fr: "Apple n’a pas pu confirmer votre connexion. Réessayez."
  ht: "Apple pa t ka konfime koneksyon ou. Eseye ankò."

errors.apple_link_refused:
  en: "An account already uses this email. Reset its password to confirm the address, then sign in with Apple."
  fr: "Un compte utilise déjà cette adresse. Réinitialisez son mot de passe pour la confirmer, puis connectez-vous avec Apple."
  ht: "Gen yon kont ki deja sèvi ak imèl sa a. Chwazi yon nouvo modpas pou konfime imèl la, apre sa konekte ak Apple."

errors.file_too_large:
  en: "This file is too large. Choose one under 10 MB."
  fr: "Ce fichier est trop volumineux. Choisissez-en un de moins de 10 Mo."
  ht: "Fichye sa a twò gwo. Chwazi youn ki pi piti pase 10 MB."

errors.image_too_large:
  en: "This photo has too many pixels. Choose one under 25 megapixels."
  fr: "Cette photo a trop de pixels. Choisissez-en une de moins de 25 mégapixels."
  ht: "Foto sa a gen twòp piksèl. Chwazi youn ki gen mwens pase 25 megapiksèl."

errors.unsupported_file_type:
  en: "We couldn’t read this file. Use a JPEG, PNG or WebP photo, or a PDF for a proof document."
  fr: "Ce fichier est illisible. Utilisez une photo JPEG, PNG ou WebP, ou un PDF pour un justificatif."
  ht: "Nou pa t ka li fichye sa a. Sèvi ak yon foto JPEG, PNG oswa WebP, oubyen yon PDF pou yon prèv."

errors.upload_not_found:
  en: "An attached file has expired. Add it again."
  fr: "Un fichier joint a expiré. Ajoutez-le de nouveau."
  ht: "Gen yon fichye ki ekspire. Ajoute l ankò."

errors.listing_changed:
  en: "This listing changed since you opened it. Look at the new version."
  fr: "Cette fiche a changé depuis son ouverture. Consultez la nouvelle version."
  ht: "Paj biznis sa a chanje depi ou te louvri l. Gade nouvo vèsyon an."

errors.own_listing_review:
  en: "You can’t review your own business."
  fr: "Vous ne pouvez pas donner un avis sur votre propre entreprise."
  ht: "Ou pa ka evalye pwòp biznis ou."

errors.favorite_limit_reached:
  en: "You have 300 favorites, the most allowed. Remove one to save another."
  fr: "Vous avez atteint le maximum de 300 favoris. Retirez-en un pour en ajouter un autre."
  ht: "Ou gen 300 favori, se limit la. Retire youn pou w ka mete yon lòt."

errors.already_verified:
  en: "This business is already verified."
  fr: "Cette entreprise est déjà vérifiée."
  ht: "Biznis sa a deja verifye."

errors.verification_pending:
  en: "A verification request is already in review."
  fr: "Une demande de vérification est déjà en cours d’examen."
  ht: "Gen yon demann verifikasyon y ap egzamine deja."

errors.already_decided:
  en: "This item has already been handled."
  fr: "Cet élément a déjà été traité."
  ht: "Yo deja regle sa a."

errors.self_action_refused:
  en: "You can’t do that to your own account or content."
  fr: "Cette action est impossible sur votre propre compte ou contenu."
  ht: "Ou pa ka fè sa sou pwòp kont ou oswa sou sa ou pibliye."

errors.invite_code_required:
  en: "This member only accepts new chats with an invite code."
  fr: "Ce membre n’accepte de nouvelles conversations qu’avec un code d’invitation."
  ht: "Manm sa a mande yon kòd envitasyon pou kòmanse yon konvèsasyon."

errors.invalid_invite_code:
  en: "That invite code is incorrect."
  fr: "Ce code d’invitation est incorrect."
  ht: "Kòd envitasyon sa a pa kòrèk."

errors.invite_refused:
  en: "You can’t add this member to the group."
  fr: "Vous ne pouvez pas ajouter ce membre au groupe."
  ht: "Ou pa ka mete manm sa a nan gwoup la."

errors.group_full:
  en: "A group can have at most 256 members."
  fr: "Un groupe peut compter au plus 256 membres."
  ht: "Yon gwoup pa ka gen plis pase 256 manm."

errors.admin_required:
  en: "Only group admins can do that."
  fr: "Cette action est réservée aux administrateurs du groupe."
  ht: "Se administratè gwoup la sèlman ki ka fè sa."

errors.conversation_unavailable:
  en: "This chat isn’t available."
  fr: "Cette conversation n’est pas disponible."
  ht: "Konvèsasyon sa a pa disponib."

errors.forward_refused:
  en: "You can’t forward messages to this chat."
  fr: "Vous ne pouvez pas transférer de messages dans cette conversation."
  ht: "Ou pa ka transfere mesaj nan konvèsasyon sa a."

errors.message_changed:
  en: "This message changed before your edit arrived."
  fr: "Ce message a changé avant l’arrivée de votre modification."
  ht: "Mesaj sa a chanje anvan modifikasyon ou a rive."

retry_after.minute:
  en: "Too many attempts. Try again in a minute."
  fr: "Trop de tentatives. Réessayez dans une minute."
  ht: "Ou eseye twòp fwa. Eseye ankò nan yon minit."

retry_after.minutes:
  en: "Too many attempts. Try again in %{count} minutes."
  fr: "Trop de tentatives. Réessayez dans %{count} minutes."
  ht: "Ou eseye twòp fwa. Eseye ankò nan %{count} minit."

retry_after.hours:
  en: "Too many attempts. Try again in %{count} hours."
  fr: "Trop de tentatives. Réessayez dans %{count} heures."
  ht: "Ou eseye twòp fwa. Eseye ankò nan %{count} èdtan."
