{% match page %}

{% when LegalPage::Terms %}
<p>Kote Nou is run by {{ operator_name }}. By creating an account you accept these terms and the community standards.</p>
<h2>Your account</h2>
<p>You must be at least 16 years old. Keep your password to yourself: you are responsible for what is done with your account.</p>
<h2>What you post</h2>
<p>Your listings, reviews, posts, messages and photos stay yours. You allow us to store them and show them to the members they are meant for. Post only what you have the right to share.</p>
<h2>Businesses</h2>
<p>List a business only if you own or manage it, and only if it is Haitian-owned or serves the Haitian community. A moderator approves each listing. “Verified” means that a moderator saw a document linking the owner to the business. It is not a guarantee of quality.</p>
<p>Bookings, orders and payments take place outside Kote Nou, between you and the business.</p>
<h2>Moderation</h2>
<p>We may hide content or suspend an account that breaks these terms or the law. Write to us to contest a decision.</p>
<h2>The service</h2>
<p>Kote Nou is free and provided as it is. Members write its content, which can be wrong or out of date. These terms do not limit the rights that the law of your country gives you. You can delete your account at any time.</p>

{% when LegalPage::Privacy %}
<p>{{ operator_name }} is responsible for your data. We show no advertising, use no analytics or tracking, and do not sell data.</p>
<h2>What we store</h2>
<ul>
  <li>Your email address, a hash of your password or your Apple identifier, your name, and your photo and home city if you add them.</li>
  <li>Your settings, favorites, follows, blocks and reports, and a random token for each signed-in device.</li>
  <li>Your listings, reviews, forum posts, messages and photos. We remove location and camera data from every photo.</li>
  <li>A proof document for verification, until a moderator decides on it.</li>
</ul>
<h2>What other members see</h2>
<p>Signed-in members see your name, photo, home city, followers, the members you follow, and your listings, reviews and forum posts. Any member can search for you by name. Members never see your email address or favorites. Anyone who has the exact link to a profile or listing photo can open it.</p>
<p>Chat visibility is off by default. Only while it is on do we record when you were last active and show you in Active nearby. Even while it is off, the members of a chat see when you are typing and whether you have read their messages.</p>
<p>If you hide a listing’s street address, only you and moderators see it.</p>
<h2>Your location</h2>
<p>The app reads your position only when you tap “Near me”, and your exact position stays on your phone. The app asks our server for the businesses in squares about 100 km wide, then for the details of those near you. These requests suggest your general area; we neither store nor log them. Maps come from Mapbox, which receives your network address and the area that you view. Its telemetry is off.</p>
<h2>Your messages</h2>
<p>Messages are not end-to-end encrypted: they are stored on our server. Moderators see a message only when a participant reports it or its sender, and that copy is removed after the decision. A message that they hide stays readable to them, so that they can restore it. Our server fetches link previews, so the linked site does not learn who reads them.</p>
<h2>Security and mail</h2>
<p>To limit abuse we keep a hash of your network address for up to a day. We mail you only about your account and your content.</p>
<p>The app keeps recent chats, drafts and businesses on your phone for use offline. Signing out erases them.</p>
<h2>Your choices</h2>
<p>Edit your profile or delete your account in Settings. Write to us for a copy of your data or to object to its use. We disclose data to an authority only when the law obliges us to.</p>

{% when LegalPage::CommunityStandards %}
<p>Kote Nou is for everyone in the Haitian community. Some members have good reason to stay private. Treat them with care.</p>
<h2>Not allowed</h2>
<ul>
  <li>Threats, harassment, or hatred of a person or a group.</li>
  <li>Sharing someone’s address, movements, immigration status or private messages without their consent.</li>
  <li>Scams, spam, impersonation, and false or paid reviews.</li>
  <li>Sexual content, graphic violence, and illegal goods or services.</li>
</ul>
<h2>Child safety</h2>
<p>We forbid any content or conduct that sexually exploits or endangers a child. We hide it, suspend the account and report it to the authorities. Report it in the app or at the address below. If a child is in immediate danger, call the local police.</p>
<h2>Reporting and blocking</h2>
<p>You can report any member, listing, review, post or message. The reported member is not told who reported them. Three reports from different members hide an item until a moderator reviews it; a reported profile only leaves member search and Active nearby. When you block someone, neither of you sees the other.</p>
<h2>Consequences</h2>
<p>Moderators hide content and suspend accounts. Every action is logged and can be reviewed. Write to us if you think we made a mistake.</p>

{% when LegalPage::AccountDeletion %}
<ol>
  <li>Open Kote Nou and sign in.</li>
  <li>Go to Profile, then Settings.</li>
  <li>Choose “Delete account” and confirm twice.</li>
</ol>
<p>Without the app, write to us from your account’s email address.</p>
<h2>At once</h2>
<p>Your profile, listings, reviews and follows disappear, and your devices are signed out. Your messages and forum posts stay, shown as from “Deleted user”. To remove their text too, delete them first. Copies that others forwarded stay, without your name.</p>
<h2>For 30 days</h2>
<p>Signing in cancels the deletion and restores everything.</p>
<h2>After 30 days</h2>
<p>We erase your email address, name, profile, listings, reviews, favorites, follows and every file that you uploaded. This cannot be undone.</p>
{% endmatch %}
