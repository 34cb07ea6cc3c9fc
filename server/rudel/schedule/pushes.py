from rudel.common.localization import LocalizedText
from rudel.notifications.services import PushTemplate

MEDICATION_CHANGE_KIND = "medication_changed"
TASK_TITLE = LocalizedText(en="{dog}: {title}", de="{dog}: {title}")

TASK_DONE = PushTemplate(
    kind="task_done",
    title=TASK_TITLE,
    body=LocalizedText(en="Done by {user_names}.", de="Erledigt von {user_names}."),
)
DOSE_GIVEN = PushTemplate(
    kind="task_done",
    title=TASK_TITLE,
    body=LocalizedText(en="{user_names} gave {dose}.", de="{user_names} hat {dose} gegeben."),
)
TASK_SKIPPED = PushTemplate(
    kind="task_skipped",
    title=TASK_TITLE,
    body=LocalizedText(en="Skipped by {user_names}.", de="Ausgelassen von {user_names}."),
)
DOSE_UNDONE = PushTemplate(
    kind="task_dose_undone",
    title=TASK_TITLE,
    body=LocalizedText(
        en="No longer marked as given. Please check whether it was.",
        de="Nicht mehr als gegeben eingetragen. Bitte prüfe, ob die Dosis noch fehlt.",
    ),
)
TASK_ALREADY_DONE = PushTemplate(
    kind="task_already_done",
    title=TASK_TITLE,
    body=LocalizedText(
        en="Already done by {user_names}, before you marked it.",
        de="Schon von {user_names} erledigt, bevor du es abgehakt hast.",
    ),
)
DOUBLE_DOSE = PushTemplate(
    kind="task_double_dose",
    title=LocalizedText(en="{dog}: possible double dose", de="{dog}: Dosis eventuell doppelt gegeben"),
    body=LocalizedText(
        en="{title} was marked as given {count} times, by {user_names}. Please check what was given.",
        de="{title} wurde {count}-mal eingetragen, von {user_names}. Bitte prüfe, was gegeben wurde.",
    ),
)
DOSE_CHANGED = PushTemplate(
    kind=MEDICATION_CHANGE_KIND,
    title=TASK_TITLE,
    body=LocalizedText(
        en="{user_names} changed the dose from {previous_dose} to {dose}.",
        de="{user_names} hat die Dosis von {previous_dose} auf {dose} geändert.",
    ),
)
MEDICATION_STOPPED = PushTemplate(
    kind=MEDICATION_CHANGE_KIND,
    title=TASK_TITLE,
    body=LocalizedText(
        en="{user_names} stopped this medication.", de="{user_names} hat das Medikament abgesetzt."
    ),
)
MEDICATION_RESUMED = PushTemplate(
    kind=MEDICATION_CHANGE_KIND,
    title=TASK_TITLE,
    body=LocalizedText(
        en="{user_names} resumed this medication with {dose}.",
        de="{user_names} hat das Medikament mit {dose} fortgesetzt.",
    ),
)
SUPPLY_LOW = PushTemplate(
    kind="medication_supply_low",
    title=LocalizedText(en="{dog}: {title} is running low", de="{dog}: {title} geht zur Neige"),
    body=LocalizedText(
        en="Doses left: {count}. Time to get more.", de="Verbleibende Gaben: {count}. Zeit für Nachschub."
    ),
)
