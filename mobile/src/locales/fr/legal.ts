import type { LegalText } from '../legal';

export const legal: LegalText = {
  Terms: {
    'Utiliser l’app': [
      'La formule gratuite comprend trois pièces, sans limite de durée. Ce que vous écrivez dans l’app vous appartient.',
      'Les conseils de sécurité sont d’ordre général. Il vous revient de suivre les notices de vos appareils et de vos produits.',
    ],
    'Payer Plus': [
      'Votre boutique d’applications encaisse le prix affiché avant l’achat.',
      'Les formules Mensuel et Annuel se renouvellent jusqu’à leur résiliation dans la boutique. Supprimer l’app ou effacer ses données ne les résilie pas.',
      'Si la boutique vous propose un essai gratuit, le premier paiement a lieu à la fin de l’essai, sauf si vous résiliez avant. Chacun a droit à un seul essai.',
      'La formule à vie se paie en une fois. L’acheter ne résilie pas un abonnement.',
      'La boutique décide des remboursements. Un remboursement met fin à Plus.',
    ],
    'Votre groupe familial': [
      'Lorsque la boutique indique qu’un achat peut être partagé, il couvre aussi jusqu’à cinq personnes de votre groupe familial, tant qu’elle le partage avec elles.',
      'Partager un achat ne partage aucune de vos données.',
    ],
    'Quand Plus prend fin': [
      'Rien n’est supprimé. Trois pièces restent modifiables et les autres passent en lecture seule, les intervalles personnalisés suivent la fréquence standard la plus proche et le Mode vacances s’arrête.',
    ],
  },
  Privacy: {
    'Ce qui n’est jamais collecté': [
      'Il n’y a ni compte, ni adresse e-mail, ni mot de passe, ni numéro de téléphone.',
      'Le Mode concentration est une option d’affichage, dont le réglage reste sur votre appareil.',
      'Il n’y a ni publicité, ni mesure d’audience, ni service tiers.',
    ],
    'Ce qui quitte votre appareil sans foyer': [
      'Un identifiant d’installation et un secret aléatoires, envoyés au premier lancement pour obtenir un jeton. Le serveur conserve l’identifiant et une empreinte du jeton.',
      'Votre adresse IP, comme pour toute requête. Le serveur la garde en mémoire deux heures au plus pour limiter les abus, sans la stocker ni la journaliser.',
    ],
    'Ce qui quitte votre appareil dans un foyer': [
      'Le nom que vous choisissez, votre date d’arrivée et le code d’invitation que vous saisissez.',
      'Les pièces que vous choisissez de partager, avec leurs tâches, leurs risques et les étapes écrites par les membres. Les étapes de sécurité verrouillées ne sont jamais envoyées.',
      'Les tâches partagées terminées : par qui, quel jour et quand cela a été noté.',
      'Les attributions : la tâche, qui l’a proposée à qui, et la réponse.',
      'Les séances comprenant une tâche partagée : début et fin, temps passé, étapes cochées et tâches partagées terminées.',
      'Le premier et le dernier jour des vacances et leur plan de reprise, si vous indiquez que tout le monde s’absente. Partager une pièce partage aussi les vacances passées qui ont décalé ses dates.',
      'Pour le responsable du foyer, s’il a Plus : oui ou non, et rien d’autre sur l’achat.',
      'Pour chacun de ces éléments, qui l’a modifié en dernier et quand.',
    ],
    'Ce qui reste sur votre appareil': [
      'Les pièces privées et tout leur contenu, votre série, vos réglages, vos achats et les vacances qui n’ont décalé que des pièces privées.',
    ],
    'Qui voit les données partagées': [
      'Tous les membres du foyer et la personne qui gère le serveur. Elles ne sont pas chiffrées de bout en bout.',
    ],
    Suppression: [
      'Supprimer une pièce ou une tâche efface son texte du tableau. Il reste un repère avec son identifiant, l’heure et l’auteur de la suppression, et les séances passées gardent le nom de leurs tâches et de leurs pièces.',
      'Quitter un foyer retire votre nom. Ce que vous avez partagé reste aux autres membres.',
      'Quand le dernier membre part, le serveur supprime tout le tableau.',
      'Réinitialiser toutes les données, dans les Réglages, vous fait quitter le foyer et supprime votre identifiant du serveur.',
      'La personne qui gère le serveur conserve les sauvegardes aussi longtemps qu’elle le décide.',
    ],
  },
};
