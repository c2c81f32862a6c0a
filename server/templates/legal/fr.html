{% match page %}

{% when LegalPage::Terms %}
<p>Kote Nou est géré par {{ operator_name }}. En créant un compte, vous acceptez ces conditions et les règles de la communauté.</p>
<h2>Votre compte</h2>
<p>Vous devez avoir au moins 16 ans. Gardez votre mot de passe pour vous : vous répondez de ce qui est fait avec votre compte.</p>
<h2>Ce que vous publiez</h2>
<p>Vos fiches, avis, publications, messages et photos restent à vous. Vous nous autorisez à les conserver et à les montrer aux membres auxquels ils sont destinés. Ne publiez que ce que vous avez le droit de partager.</p>
<h2>Les entreprises</h2>
<p>N’inscrivez une entreprise que si vous la possédez ou la gérez, et si elle appartient à des Haïtiens ou sert la communauté haïtienne. La modération approuve chaque fiche. « Vérifié » signifie qu’un modérateur a vu un document qui relie le propriétaire à l’entreprise. Ce n’est pas une garantie de qualité.</p>
<p>Les réservations, commandes et paiements se font en dehors de Kote Nou, entre vous et l’entreprise.</p>
<h2>La modération</h2>
<p>Nous pouvons masquer un contenu ou suspendre un compte qui enfreint ces conditions ou la loi. Écrivez-nous pour contester une décision.</p>
<h2>Le service</h2>
<p>Kote Nou est gratuit et fourni en l’état. Son contenu vient des membres et peut être inexact ou périmé. Ces conditions ne limitent pas les droits que vous donne la loi de votre pays. Vous pouvez supprimer votre compte à tout moment.</p>

{% when LegalPage::Privacy %}
<p>{{ operator_name }} est responsable de vos données. Nous n’affichons aucune publicité, n’utilisons aucun outil de mesure d’audience ou de suivi, et ne vendons aucune donnée.</p>
<h2>Ce que nous conservons</h2>
<ul>
  <li>Votre adresse e-mail, une empreinte de votre mot de passe ou votre identifiant Apple, votre nom, ainsi que votre photo et votre ville si vous les ajoutez.</li>
  <li>Vos paramètres, favoris, abonnements, blocages et signalements, et un jeton aléatoire par appareil connecté.</li>
  <li>Vos fiches, avis, publications, messages et photos. Nous retirons de chaque photo les données de position et d’appareil.</li>
  <li>Un justificatif de vérification, jusqu’à la décision de la modération.</li>
</ul>
<h2>Ce que voient les autres membres</h2>
<p>Les membres connectés voient votre nom, votre photo, votre ville, vos abonnés, vos abonnements, vos fiches, vos avis et vos publications. Tout membre peut vous chercher par votre nom. Les membres ne voient jamais votre adresse e-mail ni vos favoris. Toute personne qui a le lien exact d’une photo de profil ou de fiche peut l’ouvrir.</p>
<p>La visibilité en ligne est désactivée par défaut. Nous n’enregistrons votre dernière activité et ne vous montrons dans « Actifs près de chez vous » que lorsqu’elle est activée. Même si elle est désactivée, les membres d’une conversation voient quand vous écrivez et si vous avez lu leurs messages.</p>
<p>Si vous masquez l’adresse d’une fiche, seuls vous et les modérateurs la voyez.</p>
<h2>Votre position</h2>
<p>L’application ne lit votre position que lorsque vous touchez « Près de moi », et votre position exacte reste sur votre téléphone. L’application demande à notre serveur les entreprises situées dans des carrés d’environ 100 km de côté, puis le détail des plus proches. Ces demandes laissent deviner votre secteur ; nous ne les conservons pas et ne les journalisons pas. Les cartes viennent de Mapbox, qui reçoit votre adresse réseau et la zone affichée. Sa télémétrie est désactivée.</p>
<h2>Vos messages</h2>
<p>Les messages ne sont pas chiffrés de bout en bout : ils sont conservés sur notre serveur. Les modérateurs ne voient un message que si un participant le signale ou signale son auteur, et cette copie est supprimée après la décision. Un message qu’ils masquent leur reste accessible, pour qu’ils puissent le rétablir. Notre serveur charge les aperçus de liens : le site lié ne sait pas qui les lit.</p>
<h2>Sécurité et e-mails</h2>
<p>Pour limiter les abus, nous gardons une empreinte de votre adresse réseau pendant un jour au plus. Nous ne vous écrivons qu’au sujet de votre compte et de vos contenus.</p>
<p>L’application garde sur votre téléphone vos conversations récentes, vos brouillons et des fiches, pour fonctionner hors ligne. La déconnexion les efface.</p>
<h2>Vos choix</h2>
<p>Modifiez votre profil ou supprimez votre compte dans les paramètres. Écrivez-nous pour obtenir une copie de vos données ou vous opposer à leur utilisation. Nous ne communiquons de données à une autorité que si la loi nous y oblige.</p>

{% when LegalPage::CommunityStandards %}
<p>Kote Nou est ouvert à toute la communauté haïtienne. Certains membres ont de bonnes raisons de rester discrets. Respectez-les.</p>
<h2>Ce qui est interdit</h2>
<ul>
  <li>Les menaces, le harcèlement et la haine envers une personne ou un groupe.</li>
  <li>La diffusion de l’adresse, des déplacements, du statut migratoire ou des messages privés d’une personne sans son accord.</li>
  <li>Les arnaques, le spam, l’usurpation d’identité et les avis faux ou rémunérés.</li>
  <li>Les contenus sexuels, la violence explicite et les biens ou services illégaux.</li>
</ul>
<h2>Protection des enfants</h2>
<p>Nous interdisons tout contenu ou comportement qui exploite sexuellement un enfant ou le met en danger. Nous le masquons, suspendons le compte et alertons les autorités. Signalez-le dans l’application ou à l’adresse ci-dessous. Si un enfant est en danger immédiat, appelez la police.</p>
<h2>Signaler et bloquer</h2>
<p>Vous pouvez signaler un membre, une fiche, un avis, une publication ou un message. Le membre signalé ne sait pas qui l’a signalé. Trois signalements de membres différents masquent un contenu jusqu’à son examen ; un profil signalé quitte seulement la recherche et la liste des membres actifs. Quand vous bloquez quelqu’un, aucun de vous ne voit plus l’autre.</p>
<h2>Conséquences</h2>
<p>Les modérateurs masquent des contenus et suspendent des comptes. Chaque action est consignée et peut être réexaminée. Écrivez-nous si vous pensez que nous nous sommes trompés.</p>

{% when LegalPage::AccountDeletion %}
<ol>
  <li>Ouvrez Kote Nou et connectez-vous.</li>
  <li>Allez dans Profil, puis Paramètres.</li>
  <li>Choisissez « Supprimer le compte » et confirmez deux fois.</li>
</ol>
<p>Sans l’application, écrivez-nous depuis l’adresse e-mail de votre compte.</p>
<h2>Tout de suite</h2>
<p>Votre profil, vos fiches, vos avis et vos abonnements disparaissent, et vos appareils sont déconnectés. Vos messages et publications restent, sous le nom « Utilisateur supprimé ». Pour retirer aussi leur texte, supprimez-les d’abord. Les copies transférées par d’autres restent, sans votre nom.</p>
<h2>Pendant 30 jours</h2>
<p>Une connexion annule la suppression et rétablit tout.</p>
<h2>Après 30 jours</h2>
<p>Nous effaçons votre adresse e-mail, votre nom, votre profil, vos fiches, avis, favoris et abonnements, et tous les fichiers que vous avez envoyés. C’est irréversible.</p>
{% endmatch %}
