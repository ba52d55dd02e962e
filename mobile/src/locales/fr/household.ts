import type { household as english } from '../en/household';
import type { Translation } from '../types';

export const household: Translation<typeof english> = {
  household: {
    eyebrow: 'Ensemble',
    offline: 'Hors ligne, les modifications seront synchronisées',
    deviceFull:
      'Cet appareil n’a plus d’espace et ne peut pas se synchroniser. Libérez-en et il se remettra à jour.',
    intro: {
      title: 'Partagez le ménage',
      message:
        'Jusqu’à cinq personnes, un seul tableau. Vous choisissez les pièces à partager, les autres restent sur cet appareil.',
      create: 'Créer',
      join: 'Rejoindre',
      price: 'Il faut Plus pour créer un foyer. En rejoindre un est gratuit.',
      offline: 'Il faut une connexion au serveur pour créer ou rejoindre un foyer.',
      notSetUp:
        'Le partage n’est pas configuré dans cette version de l’app. Tout le reste fonctionne sans lui.',
    },
    gone: {
      title: 'Vous ne faites plus partie du foyer',
      removed: 'Ses pièces restent ici en copie privée, avec toutes vos modifications.',
      secretLost:
        'La clé de cet appareil n’a pas été restaurée avec ses données. Les pièces restent ici en copie privée. Pour partager à nouveau, demandez le code et rejoignez le foyer.',
    },
    yourName: 'Votre nom',
    yourNameHint: 'Seul le foyer le voit. Un surnom suffit.',
    waiting: 'Un instant…',
    create: {
      title: 'Créer un foyer',
      rooms: 'Pièces à partager',
      hint: 'Une pièce est partagée avec ses tâches, ses étapes et son historique. Vous pourrez en partager d’autres plus tard.',
      noRooms: 'Vous n’avez pas encore de pièce. Vous pourrez en ajouter et les partager plus tard.',
    },
    join: {
      title: 'Rejoindre un foyer',
      hint: 'Demandez le code à un membre. Vos pièces restent privées.',
      incomplete: 'Saisissez les 8 caractères.',
    },
    code: {
      title: 'Code d’invitation',
      hint: 'Toute personne qui a ce code peut vous rejoindre.',
      full: 'Les cinq places sont prises.',
      copy: 'Copier',
      share: 'Partager',
      copied: 'Code copié.',
      invitationCopied: 'Invitation copiée. Collez-la dans un message.',
      notCopied: 'Le code n’a pas pu être copié. Sélectionnez-le pour le copier.',
      invitation: 'Rejoignez mon foyer dans %{app}. Le code est %{code}',
      regenerate: 'Générer un autre code',
      regenerateTitle: 'Générer un autre code ?',
      regenerateMessage: 'Le code actuel ne fonctionnera plus. Les membres actuels restent.',
      regenerateConfirm: 'Générer',
    },
    lapsed: {
      owner:
        'Sans Plus, personne d’autre ne peut vous rejoindre et les pièces partagées comptent dans la limite gratuite de chacun.',
      member:
        'La personne responsable n’a pas Plus : personne d’autre ne peut rejoindre le foyer et les pièces partagées comptent dans la limite gratuite.',
    },
    catchingUp: 'Récupération des étapes et de l’historique du foyer…',
    members: {
      title: 'Membres · %{count} sur %{most}',
      owner: 'Responsable',
      remove: 'Retirer %{name}',
      removeTitle: 'Retirer %{name} ?',
      removeMessage:
        'Cette personne garde une copie privée des pièces partagées. Le code d’invitation change.',
      removeConfirm: 'Retirer',
    },
    leave: {
      action: 'Quitter le foyer',
      title: 'Quitter le foyer ?',
      message:
        'Vous gardez une copie privée des pièces partagées. Avec l’offre gratuite, elles comptent parmi vos trois pièces.',
      handsOver: '%{name} deviendra responsable du foyer.',
      last: 'Vous êtes le dernier membre : le tableau partagé sera supprimé du serveur.',
      confirm: 'Quitter',
      done: 'Vous avez quitté le foyer. Ses pièces sont désormais votre copie privée.',
    },
    room: {
      shared: 'Partagée avec le foyer',
      sharedHint: 'Tous les membres peuvent la voir et la modifier.',
      shareTitle: 'Partager « %{name} » ?',
      shareMessage:
        'Tous les membres verront ses tâches, ses étapes et son historique, et pourront la modifier. Elle ne pourra pas redevenir privée.',
    },
  },
  assignments: {
    title: 'Attributions',
    summary: 'Qui fait quoi',
    fresh: { one: '%{count} nouvelle', other: '%{count} nouvelles' },
    incoming: 'Pour vous',
    outgoing: 'De votre part',
    empty: {
      title: 'Aucune attribution',
      message: 'Ouvrez une tâche d’une pièce partagée pour la proposer à quelqu’un.',
      action: 'Voir les pièces',
    },
    assign: 'Attribuer',
    assignHint: 'Proposer cette tâche à quelqu’un',
    assignedTo: 'Attribuée à',
    choose: 'Qui s’en charge ?',
    myself: 'Je m’en charge',
    from: 'De la part de %{name}',
    to: 'Pour %{name}',
    accept: 'Accepter',
    reject: 'Refuser',
    handBack: 'Rendre',
    handBackTitle: 'Rendre cette tâche ?',
    withdraw: 'Retirer',
    status: { pending: 'En attente', accepted: 'Acceptée', rejected: 'Refusée', done: 'Terminée' },
    alert: {
      pending: '%{name} vous propose « %{task} »',
      accepted: '%{name} a accepté « %{task} »',
      rejected: '%{name} ne peut pas faire « %{task} »',
      done: '%{name} a terminé « %{task} »',
    },
  },
  serverProblem: {
    lockedStep: 'Les étapes de sécurité sont verrouillées : cette modification a été annulée.',
    templateChanged: 'Une tâche garde ses étapes d’origine : cette modification a été annulée.',
    parentChanged: 'Cet élément ne peut pas être déplacé : il a été remis à sa place.',
    notAuthor: 'Seule la personne qui l’a créé peut le modifier.',
    notRecipient: 'Seule la personne sollicitée peut répondre.',
    invalidRecord: 'Le serveur n’a pas accepté une modification. Elle reste uniquement sur cet appareil.',
    parentMissing:
      'Le serveur n’a pas la pièce ou la tâche d’une modification. Elle reste uniquement sur cet appareil.',
    recipientNotMember: 'Cette personne a quitté le foyer : la tâche n’a pas été attribuée.',
    alreadyAssigned: 'Quelqu’un d’autre a déjà attribué cette tâche.',
    boardFull: 'Le tableau partagé est plein : vos derniers ajouts restent uniquement sur cet appareil.',
    notAMember: 'Vous ne faites plus partie de ce foyer.',
    notOwner: 'Seule la personne responsable du foyer peut le faire.',
    codeNotFound: 'Code introuvable',
    householdFull: 'Le foyer est complet (5)',
    ownerNeedsPlus: 'Personne ne peut rejoindre ce foyer tant que son responsable n’a pas Plus.',
    alreadyInHousehold: 'Vous faites déjà partie d’un foyer.',
    tooManyRequests: 'Trop de demandes. Attendez une minute et réessayez.',
    tooManyWrongCodes: 'Trop de codes erronés. Réessayez dans 15 minutes.',
    storageFull: 'Le serveur n’a plus d’espace. Réessayez plus tard.',
    unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    other: 'Le serveur n’a pas pu le faire. Réessayez dans un instant.',
  },
};
