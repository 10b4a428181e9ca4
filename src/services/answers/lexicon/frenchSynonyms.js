// See synonyms.js for the format.
export const FRENCH_SYNONYMS = `
  allumer, mettre en marche, mise en marche, mettre sous tension, mettre en route > démarrer, activer
  éteindre, éteint, mettre hors tension, couper > arrêter, désactiver, arrêt
  démarrer, lancer, commencer, démarrage, départ, partir > marche
  arrêter, stopper, annuler, interrompre, arrêt > pause, éteindre
  activer, enclencher > allumer
  désactiver > annuler, éteindre, arrêter
  fin, fini, terminé, finir
  réinitialiser, remettre à zéro, reset, réinitialisation > usine, défaut
  régler, ajuster, réglage, paramétrer, configurer > modifier, sélectionner, programmer
  changer, modifier > régler, remplacer
  remplacer, remplacement, changer, renouveler
  choisir, sélectionner, choix, sélection
  augmenter, monter > régler
  diminuer, baisser, réduire > régler
  enlever, retirer, ôter, sortir, démonter, déposer > éliminer
  éliminer, se débarrasser, supprimer > enlever, nettoyer
  mettre, placer, introduire, insérer, poser > verser, ajouter, utiliser
  ajouter, rajouter, remplir, verser, ajout
  installer, installation, monter, montage, fixer
  brancher, raccorder, connecter, branchement, raccordement, connexion
  débrancher, déconnecter
  ouvrir, ouverture, ouvert > déverrouiller
  fermer, fermeture, refermer
  utiliser, se servir, employer, utilisation
  vérifier, contrôler, tester, inspecter
  marcher, fonctionner, tourner, répondre > démarrer
  panne, problème, anomalie, défaut, dysfonctionnement > dépannage, erreur
  cassé, endommagé, abîmé, défectueux
  bouché, obstrué, colmaté, encrassé, bloqué > sale
  déboucher > obstrué, bouché, nettoyer
  coincé, bloqué > verrouillé
  nettoyer, nettoyage, laver, décrasser > entretien, essuyer, rincer
  entretien, maintenance, entretenir > nettoyage
  sale, saleté, salissure, crasse, encrassé > tache, résidu
  tache, trace, marque, résidu, dépôt
  calcaire, tartre, entartré > détartrer, dépôt
  détartrer, détartrage > calcaire, tartre
  odeur, puer, pue, sentir mauvais, sent mauvais, puanteur > désodoriser
  fumée, fumer
  étincelle, éclair, arc électrique > crépitement
  bruit, bruyant, vacarme, boucan > vibration, sonore
  claquer, grincer, siffler, bourdonner, cogner, ronronner > bruit
  vibrer, vibration, trembler, secouer, bouger, sauter > déséquilibre, balourd, niveau
  fuite, fuir, fuit, couler, goutter, flaque > déborder, écoulement
  mouillé, trempé, humide > essorage, humidité
  buée, condensation > humidité, vapeur
  mousse, mousser
  moisissure, moisi > odeur
  bip, biper, sonnerie, signal sonore, alarme, sonner, avertisseur > son, signal
  silence, silencieux, muet > signal sonore, son
  clignoter, clignotant, clignotement
  lumière, lampe, ampoule, éclairage
  voyant, témoin, led, indicateur, diode
  écran, affichage, afficheur
  bouton, touche, sélecteur, molette > commande
  heure, horloge, pendule
  minuterie, minuteur, chronomètre, temporisateur, compte à rebours > durée
  différé, différer, retarder, plus tard, décaler > départ différé, fin différée, programmer
  enfant, bébé, gamin, petit > sécurité enfant, verrouillage
  sécurité enfant, verrouillage, verrouiller, bloquer, verrou
  déverrouiller, débloquer, déverrouillage > verrouillage, sécurité enfant
  programme, cycle > mode
  température, degré, °
  chaud, chauffer, réchauffer > température
  froid, tiède > température, pas chaud
  décongeler, décongélation, dégeler, dégivrer, dégivrage
  congelé, surgelé, gelé > décongélation
  givre, glace > dégivrage
  cuire, cuisson, cuisiner, préparer
  aliment, nourriture, plat, repas
  récipient, plat, vaisselle, ustensile, contenant
  alu, aluminium, papier alu > métal, métallique
  plateau, plateau tournant, assiette
  four, cuisinière
  plaque, table de cuisson, foyer
  frigo, réfrigérateur, frigidaire
  machine à laver, lave linge, laveuse
  linge, vêtement, habit, textile > charge
  lessive, détergent, savon, poudre > produit
  adoucissant, assouplissant
  tiroir, bac, compartiment, distributeur, boîte à produits
  tambour, cuve
  essorer, essorage
  vidanger, vider, vidange, évacuer, évacuation, écouler
  tuyau, flexible, conduite, canalisation
  joint, caoutchouc
  porte, hublot
  couette, édredon, duvet, couverture
  réservoir, bac, cuve
  piscine, bassin
  trouble, laiteux, verte > algues
  hiver, hivernage, hiverner, gel
  coupure de courant, panne de courant, coupure électrique, panne électrique, coupure secteur
  courant, électricité, alimentation, secteur > énergie
  consommation, consommer > énergie
  watt, puissance > w
  câble, cordon, fil
  prise, fiche
  pile, batterie
  taille, dimensions, mesures, encombrement > largeur, hauteur, profondeur
  poids, peser, pèse, lourd > kg
  capacité, contenance, volume > charge
  quantité, dose, dosage
  taux, niveau, concentration, teneur
  espace, distance, écart, dégagement
  maximum, maximal, max, maxi
  minimum, minimal, min, mini
  durée, durer, temps > minutes
  rapide, vite, express, court
  vacances, absence, absenter > longue période, prolongée
  déménager, déménagement, transport, transporter, déplacer
  jeter, recycler, mise au rebut, élimination, recyclage > déchets
  service après vente, sav, service client, réparateur, technicien, dépanneur
  téléphone, portable, smartphone, mobile
  wifi, wi fi, sans fil > réseau, internet
  télé, télévision, téléviseur, tv
  appli, application
  automatique, auto, tout seul
  ne démarre pas, ne fonctionne pas, ne marche pas, ne s'allume pas, ne répond pas, ne marche plus, ne fonctionne plus, ne s'allume plus, ne démarre plus, mort > alimentation
  ne chauffe pas, reste froid > température, chauffage
  eau stagne, eau reste, plein d'eau > vidange, évacuation
  pas d'eau, ne se remplit pas > arrivée d'eau, robinet
  disjoncter, disjoncteur, fusible, plombs
  vitre, verre, fenêtre > porte
  rouille, corrosion, rouillé
  gras, graisse, huile
  brûlé, cramé, carbonisé, calciné > trop cuit, incrusté, résidu
  cru, pas cuit > cuisson
  déborder, renverser, éclaboussure, projection
  froissé, pli, chiffonné > repassage, défroissage
  peluche, bouloche, poil, cheveu
  oublier, oubli > ajouter
  bancal, penché, de travers > niveau, pied
  sens d'ouverture, inverser, charnière, réversibilité
  fade, léger, aqueux > intensité, mouture
  moulin, broyeur > mouture
  luminosité, sombre, lumineux
  fort, volume > son
  aspiration, aspirer
  chauffage, radiateur > chauffer
  eau chaude, ecs, eau chaude sanitaire
  clim, climatiseur, climatisation
  économiser, économie, éco, facture > énergie, consommation
  feu, incendie, flamme > fumée
  numéro de série, plaque signalétique, référence
  pièce détachée, pièce de rechange, accessoire
  couverts, couteau, fourchette
  liquide de rinçage, produit de rinçage
  pastille, tablette, capsule, dosette
  fringue, chemise, pantalon, pull, serviette, drap > linge, vêtement
  poulet, dinde > volaille, viande
  brouiller, parasite, interférence
  croûte, incrustation > dépôt, tartre
  pas assez, insuffisant, faible, manque > bas
  partir en vacances, partir longtemps > absence, longue période
`;
