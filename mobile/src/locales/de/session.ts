import type { session as english } from '../en/session';
import type { Translation } from '../types';

export const session: Translation<typeof english> = {
  session: {
    start: 'Starten',
    choose: {
      open: 'Aufgaben wählen',
      hint: 'Die Schnellauswahl nimmt zuerst, was am längsten fällig ist.',
      all: 'Alle',
      justOne: 'Nur eine',
      fit: '%{count} Min. gesamt',
      none: 'Wähle mindestens eine Aufgabe.',
      nothingDue: 'Gerade ist nichts fällig.',
    },
    paused: {
      title: 'Putzrunde pausiert',
      left: { one: 'Noch %{count} Aufgabe', other: 'Noch %{count} Aufgaben' },
      resume: 'Fortsetzen',
      ticked: { one: '%{count} Schritt abgehakt', other: '%{count} Schritte abgehakt' },
      saved: 'Putzrunde im Verlauf gespeichert.',
    },
    none: {
      title: 'Keine Putzrunde offen',
      message: 'Auf der Startseite kannst du jederzeit eine beginnen.',
    },
    place: 'Aufgabe %{place} von %{total}',
    title: 'Deine Putzrunde',
    stepCount: { one: '%{ticked} von %{count} Schritt', other: '%{ticked} von %{count} Schritten' },
    taskCount: {
      one: '%{done} von %{count} Aufgabe erledigt',
      other: '%{done} von %{count} Aufgaben erledigt',
    },
    progress: 'Fortschritt',
    done: 'Erledigt',
    skip: 'Auslassen',
    finish: 'Beenden',
    undoLast: 'Rückgängig',
    toChecklist: 'Als Checkliste zeigen',
    toFocus: 'Im Fokusmodus zeigen',
    nextStep: 'Nächster Schritt',
    noSteps: {
      title: 'Ganz auf deine Art',
      message: 'Diese Aufgabe hat keine Schritte.',
    },
    say: {
      ready: 'Hake ab, was du geschafft hast.',
      tapDone: 'Tippe am Ende auf Erledigt.',
      unticked: 'Haken entfernt.',
      tickedAgain: 'Wieder abgehakt.',
      undone: 'Diese Aufgabe ist wieder offen.',
      skipped: 'Ausgelassen. Das kann warten.',
    },
    prompt: {
      doneTitle: { one: 'Hast du daran gedacht?', other: 'Hast du daran gedacht?' },
      doneMessage: 'Sicherheit ist einen zweiten Blick wert.',
      leaveTitle: { one: 'Eins noch, bevor du gehst', other: 'Noch kurz, bevor du gehst' },
      leaveMessage: 'Der Rest kann warten. Deine Haken bleiben.',
      finishMessage: 'Der Rest hat Zeit bis zum nächsten Mal.',
      back: 'Zur Aufgabe',
      anyway: {
        done: 'Trotzdem erledigt',
        skip: 'Trotzdem auslassen',
        finish: 'Trotzdem beenden',
        close: 'Trotzdem schließen',
      },
    },
    offer: {
      title: { one: 'Noch einmal zurück?', other: 'Noch einmal zurück?' },
      message: 'Du kannst Ausgelassenes nachholen oder es dabei belassen. Beides ist in Ordnung.',
      accept: 'Nachholen',
    },
    note: {
      edited: 'Diese Aufgabe wurde bearbeitet. Du siehst die neue Fassung.',
      deleted: {
        one: '„%{name}“ wurde gelöscht und ist nicht mehr dabei.',
        other: '%{count} Aufgaben wurden gelöscht, darunter „%{name}“, und sind nicht mehr dabei.',
      },
      doneElsewhere: {
        one: '„%{name}“ wurde schon erledigt und ist nicht mehr dabei.',
        other: '%{count} Aufgaben wurden schon erledigt, darunter „%{name}“, und sind nicht mehr dabei.',
      },
      abandoned: 'Diese Putzrunde war lange offen und wurde bei deiner letzten Aktion beendet.',
      unsaved:
        'Dein letzter Stand ist noch nicht gespeichert. Er bleibt erhalten, solange die App offen ist.',
      storageFull: 'Auf diesem Gerät ist kein Speicher mehr frei.',
    },
    ending: {
      tasks: { one: 'Aufgabe', other: 'Aufgaben' },
      steps: { one: 'Schritt', other: 'Schritte' },
      minutes: { one: 'Minute', other: 'Minuten' },
      seconds: { one: 'Sekunde', other: 'Sekunden' },
      scores: 'Punktzahl der Räume',
      scoreChange: '%{room}: vorher %{before} Punkte, jetzt %{after}',
      done: 'Das hast du geschafft',
      allTicked: 'Bei „%{name}“ ist jeder Schritt abgehakt.',
      countIt: 'Als erledigt zählen',
      home: 'Zur Startseite',
    },
  },
};
