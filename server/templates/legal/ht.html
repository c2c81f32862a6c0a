{% match page %}

{% when LegalPage::Terms %}
<p>Se {{ operator_name }} ki jere Kote Nou. Lè ou kreye yon kont, ou aksepte kondisyon sa yo ak règ kominote a.</p>
<h2>Kont ou</h2>
<p>Fòk ou gen omwen 16 an. Pa bay pèsonn modpas ou: se ou ki responsab sa ki fèt sou kont ou.</p>
<h2>Sa ou pibliye</h2>
<p>Paj biznis, evalyasyon, piblikasyon, mesaj ak foto ou yo rete pou ou. Ou ban nou dwa pou nou kenbe yo epi montre yo bay manm yo fèt pou yo a. Pibliye sèlman sa ou gen dwa pataje.</p>
<h2>Biznis yo</h2>
<p>Enskri yon biznis sèlman si se ou ki mèt li oswa ki jere l, epi si se pou Ayisyen li ye oswa li sèvi kominote ayisyen an. Yon moderatè apwouve chak biznis. “Verifye” vle di yon moderatè wè yon dokiman ki montre ki moun ki mèt biznis la. Se pa yon garanti sou kalite sèvis la.</p>
<p>Rezèvasyon, kòmann ak peman fèt andeyò Kote Nou, ant ou menm ak biznis la.</p>
<h2>Moderasyon</h2>
<p>Nou ka kache yon kontni oswa sispann yon kont ki pa respekte kondisyon sa yo oswa lalwa. Ekri nou si ou pa dakò ak yon desizyon.</p>
<h2>Sèvis la</h2>
<p>Kote Nou gratis, epi nou ofri l jan l ye a. Se manm yo ki ekri sa ki ladan l, kidonk li ka gen erè oswa li ka pa ajou. Kondisyon sa yo pa retire dwa lalwa peyi ou ba ou. Ou ka efase kont ou nenpòt lè.</p>

{% when LegalPage::Privacy %}
<p>Se {{ operator_name }} ki responsab done ou yo. Nou pa montre piblisite, nou pa swiv sa w ap fè, epi nou pa vann done.</p>
<h2>Sa nou kenbe</h2>
<ul>
  <li>Imèl ou, yon anprent modpas ou oswa idantifyan Apple ou, non ou, epi foto ou ak vil ou si ou mete yo.</li>
  <li>Paramèt ou, favori ou, moun ou swiv, moun ou bloke, sa ou rapòte, ak yon kòd pou chak aparèy ki konekte.</li>
  <li>Paj biznis, evalyasyon, piblikasyon, mesaj ak foto ou yo. Nou retire enfòmasyon sou kote ak sou kamera a nan chak foto.</li>
  <li>Dokiman ou voye pou verifikasyon, jiskaske yon moderatè deside.</li>
</ul>
<h2>Sa lòt manm yo wè</h2>
<p>Manm ki konekte yo wè non ou, foto ou, vil ou, moun k ap swiv ou, moun w ap swiv, biznis ou, evalyasyon ou ak piblikasyon ou. Nenpòt manm ka chèche ou ak non ou. Manm yo pa janm wè imèl ou ni favori ou. Nenpòt moun ki gen lyen egzak yon foto pwofil oswa yon foto biznis ka louvri l.</p>
<p>Vizibilite anliy ou dezaktive depi okòmansman. Se sèlman lè ou aktive l nou anrejistre dènye lè ou te aktif epi nou montre ou nan “Aktif nan zòn ou”. Menm lè li dezaktive, moun ki nan yon konvèsasyon avè w wè lè w ap ekri, epi yo wè si ou li mesaj yo.</p>
<p>Si ou kache adrès yon biznis, se ou menm ak moderatè yo sèlman ki wè l.</p>
<h2>Kote ou ye</h2>
<p>Aplikasyon an li pozisyon ou sèlman lè ou peze “Toupre m”, epi pozisyon egzak ou rete sou telefòn ou. Aplikasyon an mande sèvè nou an biznis ki nan kare ki gen anviwon 100 km lajè, apre sa detay sa ki toupre ou yo. Demann sa yo ka bay yon lide sou zòn ou; nou pa kenbe yo epi nou pa anrejistre yo. Kat yo soti nan Mapbox, ki resevwa adrès rezo ou ak zòn w ap gade a. Telemetri li dezaktive.</p>
<h2>Mesaj ou yo</h2>
<p>Mesaj yo pa chifre bout an bout: yo rete sou sèvè nou an. Moderatè yo wè yon mesaj sèlman lè yon moun nan konvèsasyon an rapòte l oswa rapòte moun ki voye l la, epi nou efase kopi sa a apre desizyon an. Si yo kache yon mesaj, yo ka toujou li l pou yo ka remete l. Se sèvè nou an ki chèche apèsi lyen yo, konsa sit la pa konnen ki moun k ap li yo.</p>
<h2>Sekirite ak imèl</h2>
<p>Pou limite abi, nou kenbe yon anprent adrès rezo ou pandan yon jou pou pi plis. Nou ekri ou sèlman konsènan kont ou ak sa ou pibliye.</p>
<p>Aplikasyon an sere dènye konvèsasyon ou yo, sa ou t ap ekri ak kèk biznis sou telefòn ou pou l ka mache san entènèt. Lè ou dekonekte, yo efase.</p>
<h2>Chwa ou genyen</h2>
<p>Modifye pwofil ou oswa efase kont ou nan Paramèt. Ekri nou pou w jwenn yon kopi done ou yo oswa pou w di ou pa vle nou sèvi ak yo. Nou bay otorite yo done sèlman lè lalwa oblije nou.</p>

{% when LegalPage::CommunityStandards %}
<p>Kote Nou se pou tout moun nan kominote ayisyen an. Gen manm ki gen bon rezon pou yo rete diskrè. Respekte yo.</p>
<h2>Sa ki entèdi</h2>
<ul>
  <li>Menas, asèlman, oswa rayisman kont yon moun oswa yon gwoup.</li>
  <li>Pataje adrès, deplasman, estati imigrasyon oswa mesaj prive yon moun san li pa dakò.</li>
  <li>Eskwokri, spam, pran pòz yon lòt moun, ak evalyasyon ki fo oswa yo peye pou yo.</li>
  <li>Kontni seksyèl, imaj vyolans, ak machandiz oswa sèvis ilegal.</li>
</ul>
<h2>Pwoteksyon timoun</h2>
<p>Nou entèdi tout kontni oswa konpòtman ki eksplwate yon timoun seksyèlman oswa ki mete l an danje. Nou kache l, nou sispann kont lan epi nou avèti otorite yo. Rapòte l nan aplikasyon an oswa nan adrès ki anba a. Si yon timoun an danje kounye a, rele lapolis.</p>
<h2>Rapòte ak bloke</h2>
<p>Ou ka rapòte nenpòt manm, biznis, evalyasyon, piblikasyon oswa mesaj. Manm ou rapòte a pa konnen se ou. Lè twa manm diferan rapòte yon bagay, li kache jiskaske yon moderatè egzamine l. Si se yon pwofil, li sèlman pa parèt nan rechèch ni pami manm aktif yo. Lè ou bloke yon moun, youn pa wè lòt ankò.</p>
<h2>Konsekans</h2>
<p>Moderatè yo kache kontni epi yo sispann kont. Nou anrejistre chak aksyon, epi nou ka revize l. Ekri nou si ou panse nou fè yon erè.</p>

{% when LegalPage::AccountDeletion %}
<ol>
  <li>Louvri Kote Nou epi konekte.</li>
  <li>Ale nan Pwofil, apre sa Paramèt.</li>
  <li>Chwazi “Efase kont lan” epi konfime de fwa.</li>
</ol>
<p>Si ou pa gen aplikasyon an, ekri nou ak imèl kont ou a.</p>
<h2>Touswit</h2>
<p>Pwofil ou, biznis ou, evalyasyon ou ak moun ou swiv yo disparèt, epi aparèy ou yo dekonekte. Mesaj ak piblikasyon ou yo rete, sou non “Itilizatè efase”. Si ou vle retire tèks yo tou, efase yo anvan. Kopi lòt moun te transfere yo ap rete, san non ou.</p>
<h2>Pandan 30 jou</h2>
<p>Si ou konekte, sa anile efasman an epi tout bagay tounen.</p>
<h2>Apre 30 jou</h2>
<p>Nou efase imèl ou, non ou, pwofil ou, biznis ou, evalyasyon ou, favori ou, moun ou swiv yo ak tout fichye ou te voye. Ou p ap ka defèt sa.</p>
{% endmatch %}
