{{/* The checklist takes the place of the layout's reminder. */}}
{{define "setupReminder"}}{{with .Sidebar.Setup}}{{if not .IsComplete}}
<section class="card stack" aria-labelledby="checklist-title">
  <div>
    <h2 id="checklist-title">{{t "program.checklist"}}</h2>
    <p class="muted">{{t "program.checklistAdvice"}}</p>
  </div>
  <ol class="checklist">
    <li><a href="/console/program">{{template "checklistMark" and .HasName .HasContact}}{{t "program.stepDetails"}}</a></li>
    <li><a href="/console/program/districts">{{template "checklistMark" .HasDistrict}}{{t "program.stepDistricts"}}</a></li>
    <li><a href="/console/program/rewards">{{template "checklistMark" .HasRewardOption}}{{t "program.stepRewards"}}</a></li>
    <li><a href="/console/program/terms">{{template "checklistMark" .HasTerms}}{{t "program.stepTerms"}}</a></li>
  </ol>
</section>
{{end}}{{end}}{{end}}

{{define "checklistMark" -}}
{{if .}}<span class="tile success">{{icon "check"}}<span class="visually-hidden">{{t "program.done"}} </span></span>
{{- else}}<span class="tile checklist-number"><span class="visually-hidden">{{t "program.toDo"}} </span></span>{{end}}
{{- end}}

{{/* Takes the name of the current tab. */}}
{{define "programTabs"}}
<nav class="tabs" aria-label="{{t "nav.program"}}">
  <a href="/console/program"{{if eq . "details"}} aria-current="page"{{end}}>{{t "program.details"}}</a>
  <a href="/console/program/districts"{{if eq . "districts"}} aria-current="page"{{end}}>{{t "program.districts"}}</a>
  <a href="/console/program/rewards"{{if eq . "rewards"}} aria-current="page"{{end}}>{{t "program.rewards"}}</a>
  <a href="/console/program/terms"{{if eq . "terms"}} aria-current="page"{{end}}>{{t "program.terms"}}</a>
</nav>
{{end}}

{{define "activeBadge" -}}
{{if .}}<span class="badge success">{{t "program.inUse"}}</span>{{else}}<span class="badge neutral">{{t "program.retired"}}</span>{{end}}
{{- end}}

{{define "title"}}{{t "nav.program"}}{{end}}
