{{define "title"}}{{if .Data.IsNew}}{{t "notices.new"}}{{else}}{{t "notices.edit"}}{{end}}{{end}}

{{define "back"}}{{template "backLink" link .Data.BackURL (t "common.goBack")}}{{end}}

{{define "content"}}
<form method="post" action="{{.Data.ActionURL}}" enctype="multipart/form-data" class="card form narrow">
  {{if .Data.IsPublished}}<div class="alert">{{icon "info"}}<p>{{t "notices.editPublished"}}</p></div>{{end}}
  {{if and (.Can "admin") (not .Data.IsPublished)}}
  {{template "radios" field .Form "municipality" "notices.audience" | options .Sidebar.Municipalities | option "both" (t "notices.both") | required}}
  {{else}}
  <input type="hidden" name="municipality" value="{{.Form.Values.Get "municipality"}}">
  {{end}}
  {{template "input" field .Form "title" "notices.title" | required | hint (t "notices.titleHint")}}
  {{template "textarea" field .Form "body" "notices.body" | rows 12 | required | hint (t "notices.bodyHint")}}
  {{template "imageField" .Form}}
  <div class="row">
    <button class="button primary">{{if .Data.IsPublished}}{{t "common.save"}}{{else}}{{t "notices.saveAndPreview"}}{{end}}</button>
    <a class="button quiet" href="{{.Data.BackURL}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
