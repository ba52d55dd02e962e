import type { LegalText } from '../legal';

export const legal: LegalText = {
  Terms: {
    'Die App nutzen': [
      'Der Gratis-Tarif umfasst drei Räume und ist unbefristet. Was du in der App schreibst, gehört dir.',
      'Die Hinweise zur Sicherheit sind allgemein gehalten. Du bleibst dafür verantwortlich, die Anleitungen deiner Geräte und Mittel zu befolgen.',
    ],
    'Plus bezahlen': [
      'Dein App-Store bucht den Preis ab, der vor dem Kauf angezeigt wird.',
      '„Monatlich“ und „Jährlich“ verlängern sich, bis du im Store kündigst. Die App oder ihre Daten zu löschen ist keine Kündigung.',
      'Bietet dir der Store eine Testphase an, zahlst du erstmals an ihrem Ende, falls du nicht vorher kündigst. Jede Person erhält eine Testphase.',
      '„Für immer“ ist eine einmalige Zahlung. Der Kauf beendet kein Abo.',
      'Über Erstattungen entscheidet der Store. Eine Erstattung beendet Plus.',
    ],
    'Deine Familiengruppe': [
      'Kennzeichnet der Store einen Kauf als teilbar, gilt er auch für bis zu fünf Personen deiner Familiengruppe, solange der Store ihn mit ihnen teilt.',
      'Ein geteilter Kauf teilt keine deiner Daten.',
    ],
    'Wenn Plus endet': [
      'Nichts wird gelöscht. Drei Räume bleiben bearbeitbar, die übrigen sind nur lesbar, eigene Intervalle folgen dem ähnlichsten festen Rhythmus und der Urlaubsmodus endet.',
    ],
  },
  Privacy: {
    'Was nie erhoben wird': [
      'Es gibt kein Konto, keine E-Mail-Adresse, kein Passwort und keine Telefonnummer.',
      'Der Fokusmodus ist eine Ansicht, seine Einstellung bleibt auf deinem Gerät.',
      'Es gibt keine Werbung, keine Analyse und keine Dienste Dritter.',
    ],
    'Was dein Gerät ohne Haushalt verlässt': [
      'Eine zufällige Kennung der Installation und ein zufälliges Geheimnis, beim ersten Start gesendet, um ein Token zu erhalten. Der Server behält die Kennung und einen Hash des Tokens.',
      'Deine IP-Adresse, wie bei jeder Anfrage. Der Server hält sie gegen Missbrauch bis zu zwei Stunden im Arbeitsspeicher, ohne sie zu speichern oder zu protokollieren.',
    ],
    'Was dein Gerät in einem Haushalt verlässt': [
      'Der Name, den du wählst, wann du beigetreten bist und der Code, den du eingibst.',
      'Die Räume, die du teilst, mit ihren Aufgaben, Gefahren und den Schritten, die Mitglieder schreiben. Gesperrte Schritte zur Sicherheit werden nie hochgeladen.',
      'Erledigte geteilte Aufgaben: von wem, an welchem Tag und wann es erfasst wurde.',
      'Zuweisungen: die Aufgabe, wer wen gefragt hat und die Antwort.',
      'Putzrunden mit einer geteilten Aufgabe: Beginn, Ende, Dauer, abgehakte Schritte und erledigte geteilte Aufgaben.',
      'Der erste und letzte Tag eines Urlaubs und sein Aufholplan, wenn du angibst, dass alle weg sind. Mit einem Raum teilst du auch frühere Urlaube, die seine Termine verschoben haben.',
      'Von der Person, die den Haushalt verwaltet, ob sie Plus hat: ja oder nein, sonst nichts zum Kauf.',
      'Zu all dem, wer es zuletzt geändert hat und wann.',
    ],
    'Was auf deinem Gerät bleibt': [
      'Private Räume mit ihrem Inhalt, deine Serie, deine Einstellungen, deine Käufe und jeder Urlaub, der nur private Räume betraf.',
    ],
    'Wer geteilte Daten sieht': [
      'Alle im Haushalt und wer den Server betreibt. Die Daten sind nicht Ende-zu-Ende-verschlüsselt.',
    ],
    Löschen: [
      'Wird ein Raum oder eine Aufgabe gelöscht, verschwindet der Text aus dem Plan. Ein Vermerk mit Kennung, Zeitpunkt und löschender Person bleibt, und frühere Putzrunden behalten die Namen ihrer Aufgaben und Räume.',
      'Verlässt du einen Haushalt, wird dein Name entfernt. Was du geteilt hast, bleibt bei den anderen.',
      'Geht das letzte Mitglied, löscht der Server den ganzen Plan.',
      'Setzt du in den Einstellungen alle Daten zurück, verlässt du den Haushalt und deine Kennung wird vom Server gelöscht.',
      'Wer den Server betreibt, entscheidet, wie lange Sicherungen aufbewahrt werden.',
    ],
  },
};
