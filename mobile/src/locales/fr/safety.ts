import type { safety as english } from '../en/safety';
import type { Translation } from '../types';

export const safety: Translation<typeof english> = {
  safety: {
    before: 'La sécurité d’abord',
    own: 'Vos étapes',
    after: 'Finir en sécurité',
    noSteps: 'Pas encore d’étapes. Modifiez la tâche pour en ajouter.',
    lockedStep: 'Étape de sécurité verrouillée : %{words}',
    why: 'Pourquoi ?',
    whyTitle: 'Pourquoi c’est important',
    whyLocked:
      'Les étapes de sécurité sont verrouillées pour toute personne qui fait cette tâche. Ce sont des conseils généraux : l’étiquette ou la notice prime.',
  },
  reminder: {
    title: 'Avant de commencer',
    air: {
      title: 'Aérez bien',
      line: 'Ouvrez une fenêtre ou lancez la ventilation.',
    },
    mixing: {
      title: 'Ne mélangez jamais les produits',
      line: 'Un seul produit à la fois.',
    },
    children: {
      title: 'Éloignez enfants et animaux',
      line: 'Des produits, des seaux et des fenêtres.',
    },
    electricity: {
      title: 'Attention à l’électricité',
      line: 'Débranchez d’abord. Gardez les prises au sec.',
    },
    particular: 'Pour les tâches du jour',
    disclaimer:
      'Ce sont des conseils généraux. Il vous appartient de suivre les instructions de vos appareils et de vos produits.',
    confirm: 'Compris',
  },
  hazards: {
    title: 'Cette tâche implique',
    hint: 'De la Javel, une échelle, un appareil ? Ajoutez-le pour obtenir les bonnes étapes de sécurité.',
    staysOnceSaved: 'Une fois la tâche enregistrée, ces étapes de sécurité y restent.',
    add: 'Ajouter',
    addHazard: 'Ajouter un risque',
    locked: '%{name}, verrouillé',
    remove: 'Retirer %{name}',
    suggested: 'Étapes de sécurité suggérées',
    dismiss: 'Masquer les suggestions',
    pickTitle: 'Qu’implique-t-elle ?',
    likely: 'Probable',
    others: 'Autres',
    brings: {
      one: '%{count} étape de sécurité',
      other: '%{count} étapes de sécurité',
    },
    confirm: 'Ajouter',
  },
  editor: {
    newTitle: 'Nouvelle tâche',
    editTitle: 'Modifier la tâche',
    name: 'Nom',
    nameExample: 'Que faut-il faire ?',
    minutes: 'Minutes',
    energy: 'Énergie',
    energyLevels: {
      low: 'Faible',
      medium: 'Moyenne',
      high: 'Élevée',
    },
    frequency: 'Fréquence',
    every: 'Intervalle',
    unit: 'Unité',
    units: {
      days: 'Jours',
      weeks: 'Semaines',
    },
    intervalLapsed: 'Conservé pour le retour de Plus. D’ici là : %{frequency}.',
    step: 'Étape %{number}',
    stepExample: 'Décrivez l’étape',
    stepOptions: 'Options de l’étape %{number}',
    addStep: 'Ajouter une étape',
    stepsFull: 'Une tâche contient au plus %{most} étapes.',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    deleteTask: 'Supprimer la tâche',
    deleteTitle: 'Supprimer « %{name} » ?',
    deleteMessage:
      'Ses étapes et son planning seront aussi supprimés. Les séances passées restent dans l’historique.',
    discardTitle: 'Abandonner les modifications ?',
    discardMessage: 'Elles n’ont pas été enregistrées.',
    keepEditing: 'Continuer',
    discard: 'Abandonner',
  },
  resetSteps: {
    action: 'Rétablir les étapes',
    title: 'Rétablir les étapes ?',
    toTemplate: 'La tâche retrouve tout de suite ses étapes d’origine.',
    toFirstSaved: 'La tâche retrouve tout de suite les étapes de sa création.',
    going: 'Seront retirées',
    returning: 'Reviendront',
    orderOnly: 'Seul l’ordre changera.',
    nothing: 'Les étapes sont déjà identiques.',
    lockedStay: 'Les étapes de sécurité verrouillées ne changent pas.',
    needsUpdate:
      'Cette tâche vient d’une version plus récente. Mettez l’appli à jour pour retrouver ses étapes d’origine.',
  },
};
