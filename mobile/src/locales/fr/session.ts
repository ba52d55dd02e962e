import type { session as english } from '../en/session';
import type { Translation } from '../types';

export const session: Translation<typeof english> = {
  session: {
    start: 'Lancer',
    choose: {
      open: 'Choisir les tâches',
      hint: 'Les raccourcis prennent d’abord les tâches les plus en retard.',
      all: 'Toutes',
      justOne: 'Une seule',
      fit: '%{count} min en tout',
      none: 'Cochez au moins une tâche.',
      nothingDue: 'Rien n’est à faire pour l’instant.',
    },
    paused: {
      title: 'Séance en pause',
      left: { one: '%{count} tâche restante', other: '%{count} tâches restantes' },
      resume: 'Reprendre',
      ticked: { one: '%{count} étape cochée', other: '%{count} étapes cochées' },
      saved: 'Séance enregistrée dans l’historique.',
    },
    none: {
      title: 'Aucune séance en cours',
      message: 'Lancez-en une depuis l’accueil quand vous voulez.',
    },
    place: 'Tâche %{place} sur %{total}',
    title: 'Votre séance',
    stepCount: { one: 'Étapes : %{ticked} sur %{count}', other: 'Étapes : %{ticked} sur %{count}' },
    taskCount: { one: 'Tâches faites : %{done} sur %{count}', other: 'Tâches faites : %{done} sur %{count}' },
    progress: 'Progression',
    done: 'Terminé',
    skip: 'Passer',
    finish: 'Arrêter',
    undoLast: 'Annuler la dernière',
    toChecklist: 'Afficher en liste',
    toFocus: 'Afficher en Mode concentration',
    nextStep: 'Étape suivante',
    noSteps: {
      title: 'Faites à votre façon',
      message: 'Cette tâche n’a pas d’étapes.',
    },
    say: {
      ready: 'Cochez au fur et à mesure.',
      tapDone: 'Touchez Terminé à la fin.',
      unticked: 'Étape décochée.',
      tickedAgain: 'Cochée de nouveau.',
      undone: 'Cette tâche est rouverte.',
      skipped: 'Passée. Elle peut attendre.',
    },
    prompt: {
      doneTitle: { one: 'Ce point est-il réglé ?', other: 'Ces points sont-ils réglés ?' },
      doneMessage: 'Les étapes de sécurité méritent un second regard.',
      leaveTitle: { one: 'Une chose avant de partir', other: 'Quelques points avant de partir' },
      leaveMessage: 'Le reste peut attendre. Vos coches sont gardées.',
      finishMessage: 'Le reste attendra une autre fois.',
      back: 'Revenir',
      anyway: {
        done: 'Terminer quand même',
        skip: 'Passer quand même',
        finish: 'Arrêter quand même',
        close: 'Fermer quand même',
      },
    },
    offer: {
      title: { one: 'Revenir à la tâche passée ?', other: 'Revenir aux tâches passées ?' },
      message: 'Vous pouvez y revenir ou en rester là. Les deux se valent.',
      accept: 'Y revenir',
    },
    note: {
      edited: 'Cette tâche a été modifiée. Voici la nouvelle version.',
      deleted: {
        one: '« %{name} » a été supprimée et quitte cette séance.',
        other: '%{count} tâches, dont « %{name} », ont été supprimées et quittent cette séance.',
      },
      doneElsewhere: {
        one: '« %{name} » a déjà été faite et quitte cette séance.',
        other: '%{count} tâches, dont « %{name} », ont déjà été faites et quittent cette séance.',
      },
      abandoned: 'Cette séance est restée ouverte longtemps : elle a été close à votre dernière action.',
      unsaved:
        'Vos derniers progrès ne sont pas encore enregistrés. Ils sont gardés tant que l’app reste ouverte.',
      storageFull: 'Cet appareil n’a plus d’espace libre.',
    },
    ending: {
      tasks: { one: 'tâche faite', other: 'tâches faites' },
      steps: { one: 'étape', other: 'étapes' },
      minutes: { one: 'minute', other: 'minutes' },
      seconds: { one: 'seconde', other: 'secondes' },
      scores: 'Scores des pièces',
      scoreChange: '%{room} : score de %{before} avant, %{after} maintenant',
      done: 'Ce que vous avez fait',
      allTicked: 'Toutes les étapes de « %{name} » sont cochées.',
      countIt: 'La compter comme faite',
      home: 'Retour à l’accueil',
    },
  },
};
