from favilla.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from favilla.profiles.models import Language

STRINGS = {
    Language.EN: {
        "form": {
            "title": "Choose a new password",
            "text": "You will be signed out on every phone.",
            "label": "New password",
            "hint": f"At least {MIN_PASSWORD_LENGTH} characters. A few words together work well.",
            "show": "Show",
            "hide": "Hide",
            "action": "Save password",
        },
        "errors": {
            "too_short": f"Use at least {MIN_PASSWORD_LENGTH} characters.",
            "too_long": f"Use at most {MAX_PASSWORD_LENGTH} characters.",
            "too_common": "This password is too common. Choose another one.",
        },
        "done": {
            "title": "Password changed",
            "text": "Open the app and sign in with your new password.",
        },
        "expired": {
            "title": "This link has expired",
            "text": "A link works once, for 30 minutes. Ask for a new one in the app, "
            "with “Forgot password”.",
        },
        "unavailable": {
            "title": "Try again in a few minutes",
            "text": "The service is not available right now. Your password has not changed.",
        },
        "open_app": "Open Favilla",
    },
    Language.IT: {
        "form": {
            "title": "Scegli una nuova password",
            "text": "Dovrai accedere di nuovo su tutti i tuoi telefoni.",
            "label": "Nuova password",
            "hint": f"Almeno {MIN_PASSWORD_LENGTH} caratteri. Puoi usare anche una breve frase.",
            "show": "Mostra",
            "hide": "Nascondi",
            "action": "Salva la password",
        },
        "errors": {
            "too_short": f"Usa almeno {MIN_PASSWORD_LENGTH} caratteri.",
            "too_long": f"Usa al massimo {MAX_PASSWORD_LENGTH} caratteri.",
            "too_common": "Questa password è troppo comune. Scegline un'altra.",
        },
        "done": {
            "title": "Password modificata",
            "text": "Apri l'app e accedi con la nuova password.",
        },
        "expired": {
            "title": "Questo link è scaduto",
            "text": "Il link vale una sola volta, per 30 minuti. Richiedine uno nuovo dall'app, "
            "con “Password dimenticata”.",
        },
        "unavailable": {
            "title": "Riprova tra qualche minuto",
            "text": "Il servizio non è disponibile al momento. La password non è stata modificata.",
        },
        "open_app": "Apri Favilla",
    },
}
